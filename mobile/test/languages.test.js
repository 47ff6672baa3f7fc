import { languages } from '../src/i18n';

/** Each key with its slots. Vietnamese has no singular, so plural endings are left aside. */
const keysOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return keysOf(value, `${path}${key}.`);
    return key.endsWith('_one') ? [] : `${path}${key} ${(value.match(/{{\w+}}/g) ?? []).sort()}`;
  });

test('English and Vietnamese have the same keys and slots', () => {
  expect(keysOf(languages.vi).sort()).toEqual(keysOf(languages.en).sort());
});
