export { handshake, isSigned } from '../meta/webhook.js';
export * from './account.js';
export * from './lookUp.js';
export { read } from './read.js';
export { replyWindowMs, send } from './send.js';
