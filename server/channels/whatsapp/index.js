export { handshake, isSigned } from '../meta/webhook.js';
export * from './account.js';
export * from './lookUp.js';
export { messageKey } from './messageIds.js';
export { read } from './read.js';
export { send } from './send.js';
export * from './templates.js';
