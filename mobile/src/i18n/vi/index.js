export * from './channels';
export { common, deviceErrors, tabs } from './common';
export * from './inbox';
export * from './messages';
export * from './push';
export * from './records';
export * from './signIn';
export { errors } from './errors';
