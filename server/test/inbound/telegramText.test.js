import { expect, test } from 'vitest';
import { channels } from '../../channels/index.js';
import { openShop } from '../support/index.js';
import { latestIn } from '../support/messages.js';

const itemOf = (fields) =>
  channels.telegram.read({
    update_id: 1,
    message: { message_id: 2, date: 3, chat: { id: 4, type: 'private' }, ...fields },
  })[0];

const paragraph = (text) => ({ type: 'paragraph', text });

test('pasted formatted text keeps its words, links, lists, tables and pictures', () => {
  const link = { type: 'url', text: 'this one', url: 'https://example.com/tea' };
  const blocks = [
    { type: 'heading', size: 2, text: 'My order' },
    paragraph([{ type: 'bold', text: ['I want ', link] }, ' please']),
    { type: 'divider' },
    { type: 'list', items: [{ label: '1.', blocks: [paragraph('Oolong')] }] },
    { type: 'table', cells: [[{ text: 'Size' }, {}, { text: { type: 'code', text: 'XL' } }]] },
    {
      type: 'details',
      summary: 'More',
      blocks: [
        { type: 'photo', photo: [{ file_id: 'p', width: 9, height: 9 }], caption: { text: 'Box' } },
      ],
    },
  ];

  expect(itemOf({ rich_message: { blocks } })).toMatchObject({
    text: 'My order\nI want this one (https://example.com/tea) please\n1. Oolong\nSize |  | XL\nMore\nBox',
    files: [{ type: 'photo', source: 'p' }],
  });
});

test('a link behind words shows its address, in a text or a caption', () => {
  const entities = [
    { type: 'text_link', offset: 3, length: 4, url: 'https://a.example/' },
    { type: 'bold', offset: 0, length: 2 },
    { type: 'text_link', offset: 11, length: 4, url: 'https://b.example/' },
  ];
  const shown = '😀 this (https://a.example/) or that (https://b.example/)?';
  const [text, document] = ['😀 this or that?', { file_id: 'd' }];

  expect(itemOf({ text, entities }).text).toBe(shown);
  expect(itemOf({ document, caption: text, caption_entities: entities }).text).toBe(shown);
});

test("a reply to a post in the shop's channel shows what it quotes", async () => {
  const { mai, chat } = await openShop();
  const niran = await chat('telegram');
  const update = niran.compose('How much?');
  update.message.external_reply = { origin: { type: 'channel' }, photo: [] };
  update.message.quote = { text: 'New: jasmine pearls', position: 0 };

  await niran.post(update);

  expect((await latestIn(mai, niran)).quote).toEqual({
    id: null,
    direction: null,
    text: 'New: jasmine pearls',
    type: 'photo',
  });
});

test.each(['Three', 'Hello'])(
  'of two edits in one second the later, "%s", stands',
  async (last) => {
    const { mai, chat, now } = await openShop();
    const niran = await chat('telegram');
    const at = now();
    const edits = ['Two', last].map((text) =>
      niran.eventOf('editEvent', { ...niran.latest(), text }, at),
    );

    for (const edit of edits.toReversed()) await niran.post(edit);

    expect((await latestIn(mai, niran)).text).toBe(last);
  },
);
