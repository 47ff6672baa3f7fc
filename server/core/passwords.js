import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiError } from './errors.js';

// Argon2id, the library's default algorithm, at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const UNMISTAKABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

// Half of Node's four worker threads, so that a flood of sign-ins leaves room for files and DNS.
const hashing = pLimit(2);
const MAX_WAITING = 500;

async function inTurn(work, password) {
  if (hashing.pendingCount >= MAX_WAITING) throw new ApiError(429, 'sign_in_busy');
  // Keyboards compose accents differently, so the same password can arrive in two forms.
  return hashing(work, password.normalize('NFKC'));
}

export const hashPassword = (password) => inTurn((text) => hash(text, COST), password);

/** Without a stored hash it does the same work, so timing does not tell which accounts exist. */
export async function passwordMatches(storedHash, password) {
  if (storedHash) return inTurn((text) => verify(storedHash, text), password);
  await hashPassword(password);
  return false;
}

export function randomPassword() {
  const letter = () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)];
  return Array.from({ length: 4 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}

const KEYBOARD_RUNS = [
  '01234567890123456789',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
].flatMap((run) => [run, [...run].reverse().join('')]);

/** Among the passwords tried first: a leaked one, a run of keys, a repeat or one of `ownWords`. */
export async function isGuessable(password, ownWords) {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const text = password.normalize('NFKC').toLowerCase().trim();
  const unit = /^(.+?)\1*$/su.exec(text)?.[1] ?? '';
  return (
    [...unit].length <= 4 ||
    KEYBOARD_RUNS.some((run) => run.includes(unit)) ||
    [...ownWords, ...dictionary['passwords-common']].some((word) => word === text || word === unit)
  );
}
