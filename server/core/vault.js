import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

/** Encrypts what is stored and signs what is handed out, with keys derived from the secret key. */
export function createVault(secretKey) {
  const derive = (use) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', use, 32));
  const sealingKey = derive('sealing');
  const signingKey = derive('signing');

  return {
    seal(value) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
    },

    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const cipher = createDecipheriv(CIPHER, sealingKey, bytes.subarray(0, 12));
      cipher.setAuthTag(bytes.subarray(12, 28));
      return JSON.parse(Buffer.concat([cipher.update(bytes.subarray(28)), cipher.final()]));
    },

    sign: (text) => createHmac('sha256', signingKey).update(text).digest('base64url'),
  };
}
