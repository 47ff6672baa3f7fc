import { createHmac } from 'node:crypto';
import { sameSecret } from '../../core/secrets.js';

// TikTok tries a webhook again for 72 hours, under its first signature. A repeat changes nothing.
const RETRY_SECONDS = 73 * 3600;

export function isSigned({ appSecret, signatureSeconds = RETRY_SECONDS }, { headers, body }) {
  const parts = (headers['tiktok-signature'] ?? '').split(',');
  const { t, s } = Object.fromEntries(
    parts.map((part) => part.split('=').map((side) => side.trim())),
  );
  const expected = createHmac('sha256', appSecret).update(`${t}.`).update(body).digest('hex');
  return sameSecret(s, expected) && Math.abs(Date.now() / 1000 - Number(t)) <= signatureSeconds;
}
