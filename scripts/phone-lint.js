// Lint rules for code that runs on phones. The app's tests run without the same things.
const message = 'Hermes, the engine on phones, lacks this or has only part of it.';

export const MISSING_METHODS = [
  ...['toSorted', 'toReversed', 'toSpliced', 'isWellFormed', 'toWellFormed', 'formatRange'],
  ...['formatToParts', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'],
];

export const MISSING_STATICS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  StyleSheet: ['absoluteFillObject'],
  URL: ['canParse', 'parse', 'createObjectURL'],
};

const MISSING_GLOBALS = [
  ...['structuredClone', 'Iterator', 'Temporal', 'FinalizationRegistry', 'MessageEvent', 'Buffer'],
  ...['BroadcastChannel', 'crypto', 'document', 'localStorage', 'indexedDB'],
];

export const INTL_PARTS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

const WORDS = '/[A-Za-z]{2}/';
const TEXT_PROPS =
  '/^(aria-label|alt|detail|hint|label|subtitle|text|title|\\w+Label|accessibilityHint)$/';

export const phoneRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    { object: 'Intl', allowProperties: INTL_PARTS, message },
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
    {
      // Iterator helpers, as in `map.values().filter(…)`.
      selector:
        'CallExpression > MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message,
    },
    {
      selector:
        'CallExpression > MemberExpression[property.name!="next"] > CallExpression.object[callee.property.name="matchAll"]',
      message,
    },
    {
      selector: `JSXText[value=${WORDS}], JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=${WORDS}]`,
      message: 'Words go through t(), in both languages.',
    },
  ],
};
