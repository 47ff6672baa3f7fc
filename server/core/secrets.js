import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');

/** Compares in constant time, whatever the lengths. */
export const sameSecret = (given, expected) =>
  typeof given === 'string' &&
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
