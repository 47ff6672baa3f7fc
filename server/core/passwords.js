import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Argon2id, the library's default algorithm, at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const UNMISTAKABLE = 'abcdefghjkmnpqrstuvwxyz23456789';

// Keyboards compose accents differently, so the same password can arrive in two forms.
export const hashPassword = (password) => hash(password.normalize('NFKC'), COST);

/** Without a stored hash it does the same work, so timing does not tell which accounts exist. */
export async function passwordMatches(storedHash, password) {
  if (storedHash) return verify(storedHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export function randomPassword() {
  const letter = () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)];
  return Array.from({ length: 4 }, () => Array.from({ length: 4 }, letter).join('')).join('-');
}
