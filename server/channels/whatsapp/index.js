export { handshake, isSigned } from '../meta/webhook.js';
export { connect, externalIdOf, settings } from './account.js';
export { read } from './read.js';
export { send } from './send.js';
