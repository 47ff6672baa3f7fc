import { createHmac } from 'node:crypto';
import { sameSecret } from '../../core/secrets.js';

export const isSigned = ({ appSecret }, { headers, body }) =>
  sameSecret(
    headers['x-hub-signature-256'],
    `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`,
  );

export const handshake = ({ verifyToken }, query) =>
  query['hub.mode'] === 'subscribe' && sameSecret(query['hub.verify_token'], verifyToken)
    ? query['hub.challenge']
    : null;
