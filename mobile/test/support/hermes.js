// Takes from Node what a phone's engine lacks, so that a library that leans on it shows here too.
import { INTL_PARTS, MISSING_METHODS, MISSING_STATICS } from '../../../scripts/phone-lint.js';

const without = (object, names) => names.forEach((name) => delete object[name]);
const namesBut = (object, kept) =>
  Object.getOwnPropertyNames(object).filter((name) => !kept.includes(name));

without(Intl, namesBut(Intl, INTL_PARTS));
for (const { prototype } of [Array, String, Set]) without(prototype, MISSING_METHODS);
// The other classes on that list are shared with the test runner.
for (const name of ['Array', 'Map', 'Object', 'Promise', 'RegExp'])
  without(global[name], MISSING_STATICS[name]);

const iteratorHelpers = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
without(iteratorHelpers, namesBut(iteratorHelpers, ['constructor']));
