import { expect, test } from 'vitest';
import { matchesSearch, searchTerms } from '../search.js';

const customers = [
  { name: 'Đặng Thị Hồng', phoneE164: '+84901234567' },
  { name: 'สมชาย ใจดี', phoneE164: null },
  { name: 'សុខា', phoneE164: null },
];

test.each([
  ['dang hong', ['Đặng Thị Hồng']],
  ['HỒNG đặng', ['Đặng Thị Hồng']],
  ['0901 234', ['Đặng Thị Hồng']],
  ['+84 90-123', ['Đặng Thị Hồng']],
  ['๐๙๐๑', ['Đặng Thị Hồng']],
  ['ชาย', ['สมชาย ใจดี']],
  ['ใจดื', []],
  ['សុខា', ['សុខា']],
  ['%', []],
])('searching for %s finds %j', (typed, names) => {
  const found = customers.filter((customer) => matchesSearch(customer, searchTerms(typed)));
  expect(found.map(({ name }) => name)).toEqual(names);
});
