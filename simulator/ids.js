import { randomBytes, randomInt } from 'node:crypto';

export const digits = (count) =>
  Array.from({ length: count }, (_, at) => randomInt(at ? 0 : 1, 10)).join('');

export const token = (bytes = 24) => randomBytes(bytes).toString('base64url');

/** TikTok's ids hold `+`, `/` and `=`, which break a client that does not encode them. */
export const opaque = () => `${randomBytes(9).toString('base64')}+/==`;
