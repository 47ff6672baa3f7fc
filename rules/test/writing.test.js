import { expect, test } from 'vitest';
import { agentsToMention, finishMention, mentionedIn } from '../notes.js';
import { fillSavedReply, savedRepliesFor } from '../savedReplies.js';

const agents = ['Mai', 'Mai Anh', 'Đức', 'สมชาย'].map((name) => ({ id: name, displayName: name }));

test.each([
  ['@Mai, please look', ['Mai']],
  ['ask @mai anh or (@duc)', ['Mai Anh', 'Đức']],
  ['@สมชาย @Mai @Mai', ['สมชาย', 'Mai']],
  ['write to shop@mai.example', []],
  ['@Maika and Mai', []],
])('%s mentions %j', (text, ids) => {
  expect(mentionedIn(text, agents)).toEqual(ids);
});

test('a mention is offered while it is typed, and no longer once it is chosen', () => {
  expect(agentsToMention('Over to @an', agents)).toEqual([agents[1]]);
  const chosen = finishMention('Over to @m', agents[0]);

  expect(chosen).toBe('Over to @Mai ');
  expect(agentsToMention(chosen, agents)).toEqual([]);
});

test('saved replies are found after a leading slash, by shortcut first', () => {
  const replies = [
    { shortcut: 'hours', text: 'We ship until 6' },
    { shortcut: 'ship', text: 'Giao hàng 2 ngày' },
  ];

  expect(savedRepliesFor('/SHIP', replies)).toEqual([replies[1], replies[0]]);
  expect(savedRepliesFor('/giao hang', replies)).toEqual([replies[1]]);
  expect(savedRepliesFor('1/ship', replies)).toEqual([]);
});

test("a shortcut works at any word's start, where only shortcuts are searched", () => {
  const ship = { shortcut: 'ship', text: '30k /kg' };

  for (const written of ['Hi /sh', 'Hi\n/', '/hours and /s', 'សួស្តី\u200b/sh'])
    expect(savedRepliesFor(written, [ship])).toEqual([ship]);
  for (const written of ['90k /kg', 'Hi /ship ', 'shop.vn/ship', '1 / 2'])
    expect(savedRepliesFor(written, [ship])).toEqual([]);
});

test("a customer's name is filled in as plain text", () => {
  expect(fillSavedReply({ text: 'Hi {name}, { Name }' }, { name: '$& Co' })).toBe(
    'Hi $& Co, $& Co',
  );
});

test('a customer whom the platform has not named is greeted without a name', () => {
  const unnamed = { name: 'Messenger customer 4821' };

  expect(fillSavedReply({ text: 'Hi {name}, welcome' }, unnamed)).toBe('Hi, welcome');
  expect(fillSavedReply({ text: '{name}, it is ready' }, unnamed)).toBe('it is ready');
});
