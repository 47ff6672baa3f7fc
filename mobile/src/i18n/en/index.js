export * from './channels';
export { common, deviceErrors, tabs } from './common';
export * from './inbox';
export * from './messages';
export * from './push';
export * from './records';
export * from './signIn';
export { errorTexts as errors } from '../../../../rules/errors/index.js';
