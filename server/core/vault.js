import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const MAX_OPENED = 1000;

/** Encrypts what is stored and signs what is handed out, with keys derived from the secret key. */
export function createVault(secretKey) {
  const derive = (use) =>
    Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', use, 32));
  const sealingKey = derive('sealing');
  const signingKey = derive('signing');
  // Every webhook opens its account's settings.
  const opened = new Map();

  function decrypt(bytes) {
    const cipher = createDecipheriv(CIPHER, sealingKey, bytes.subarray(0, 12));
    cipher.setAuthTag(bytes.subarray(12, 28));
    return Buffer.concat([cipher.update(bytes.subarray(28)), cipher.final()]).toString();
  }

  return {
    seal(value) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv(CIPHER, sealingKey, nonce);
      const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString('base64');
    },

    open(sealed) {
      if (!opened.has(sealed)) {
        if (opened.size === MAX_OPENED) opened.clear();
        opened.set(sealed, decrypt(Buffer.from(sealed, 'base64')));
      }
      return JSON.parse(opened.get(sealed));
    },

    sign: (text) => createHmac('sha256', signingKey).update(text).digest('base64url'),
  };
}
