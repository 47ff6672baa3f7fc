export * from './account.js';
export { history } from './history.js';
export * from './lookUp.js';
export { read } from './read.js';
export { send } from './send.js';
export { isSigned } from './signature.js';
