export { handshake, isSigned } from '../meta/webhook.js';
export * from './account.js';
export { history } from './history.js';
export * from './lookUp.js';
export { read } from './read.js';
export { replyWindowMs, send, takeControl } from './send.js';
