import { createHmac } from 'node:crypto';
import { sameSecret } from '../../core/secrets.js';

export function isSigned({ appSecret, signatureSeconds = 300 }, { headers, body }) {
  const parts = (headers['tiktok-signature'] ?? '').split(',');
  const { t, s } = Object.fromEntries(
    parts.map((part) => part.split('=').map((side) => side.trim())),
  );
  const expected = createHmac('sha256', appSecret).update(`${t}.`).update(body).digest('hex');
  return sameSecret(s, expected) && Math.abs(Date.now() / 1000 - Number(t)) <= signatureSeconds;
}
