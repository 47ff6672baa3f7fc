import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { errorTexts } from '../errors/index.js';

const folder = new URL('../errors/', import.meta.url);

test('each error code is defined once, and every subject is in the index', async () => {
  const files = readdirSync(folder).filter((name) => name !== 'index.js');
  const subjects = await Promise.all(files.map((name) => import(new URL(name, folder))));
  const codes = subjects.flatMap(Object.values).flatMap(Object.keys);

  expect(codes.sort()).toEqual(Object.keys(errorTexts).sort());
});
