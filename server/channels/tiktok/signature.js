import { createHmac } from 'node:crypto';
import { sameSecret } from '../../core/secrets.js';

const MAX_AGE_SECONDS = 300;

export function isSigned({ appSecret }, { headers, body }) {
  const parts = (headers['tiktok-signature'] ?? '').split(',');
  const { t, s } = Object.fromEntries(
    parts.map((part) => part.split('=').map((side) => side.trim())),
  );
  const expected = createHmac('sha256', appSecret).update(`${t}.`).update(body).digest('hex');
  return sameSecret(s, expected) && Math.abs(Date.now() / 1000 - Number(t)) <= MAX_AGE_SECONDS;
}
