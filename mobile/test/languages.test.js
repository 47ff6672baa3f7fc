import i18next from 'i18next';
import { consoleTexts } from '../console/i18n';
import * as en from '../src/i18n/en';
import * as vi from '../src/i18n/vi';

/** Each key with its slots. Vietnamese has no singular, so plural endings are left aside. */
const keysOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return keysOf(value, `${path}${key}.`);
    return key.endsWith('_one') ? [] : `${path}${key} ${(value.match(/{{\w+}}/g) ?? []).sort()}`;
  });

test('English and Vietnamese have the same keys and slots', () => {
  expect(keysOf(vi).sort()).toEqual(keysOf(en).sort());
  expect(keysOf(consoleTexts.vi).sort()).toEqual(keysOf(consoleTexts.en).sort());
});

const singulars = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') return singulars(value, `${path}${key}.`);
    return key.endsWith('_one') ? path + key.slice(0, -'_one'.length) : [];
  });

test('a count of one stays in Vietnamese on an engine without plural rules', () => {
  const vietnamese = i18next.getFixedT('vi');
  const keys = singulars(en);

  expect([Intl.ListFormat, [].toSorted, Object.groupBy].filter(Boolean)).toEqual([]);
  expect(keys).toContain('push.summary');
  for (const key of keys)
    expect(vietnamese(key, { count: 1 })).toBe(vietnamese(`${key}_other`, { count: 1 }));
});
