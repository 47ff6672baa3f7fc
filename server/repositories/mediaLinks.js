import { sameSecret } from '../core/secrets.js';
import { isoTime } from './rows.js';

const STEP_MS = 10 * 60_000;

const signatureOf = (vault, id, expires) => vault.sign(`media ${id} ${expires}`);

export const isGoodLink = (vault, now, id, { expires, signature }) =>
  sameSecret(signature, signatureOf(vault, id, expires)) && Number(expires) * 1000 > now;

/** An attachment with addresses that last 10 to 20 minutes, and stay the same for 10 so caches work. */
export function viewAttachment({ vault, now }, attachment) {
  const { id, type, state = 'ready', name, mimeType, size, width, height } = attachment;
  const expiresAt = (Math.floor(now / STEP_MS) + 2) * STEP_MS;
  const expires = expiresAt / 1000;
  const query = `?expires=${expires}&signature=${signatureOf(vault, id, expires)}`;
  const isReady = state === 'ready';
  return {
    id,
    type,
    state,
    name: name ?? null,
    mimeType: mimeType ?? null,
    size: size ?? null,
    width: width ?? null,
    height: height ?? null,
    url: isReady ? `/media/${id}${query}` : null,
    // Only a picture that could be opened has a width, and so a thumbnail.
    thumbnailUrl: isReady && width ? `/media/${id}/thumbnail${query}` : null,
    expiresAt: isReady ? isoTime(expiresAt) : null,
  };
}
