export * from './account.js';
export * from './business.js';
export * from './lookUp.js';
export { read } from './read.js';
export { send } from './send.js';
