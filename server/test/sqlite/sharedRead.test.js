import { expect, test } from 'vitest';
import { sharedRead } from '../../db/sharedRead.js';

test('those who ask during a reading share the next, and a failure is theirs alone', async () => {
  let readings = 0;
  const read = sharedRead(async () => {
    readings += 1;
    if (readings === 2) throw new Error('down');
    return readings;
  });
  const db = {};
  const ask = () => read(db, { id: 1 }).catch(({ message }) => message);

  expect(await Promise.all([ask(), ask(), ask()])).toEqual([1, 'down', 'down']);
  expect(await ask()).toBe(3);
});
