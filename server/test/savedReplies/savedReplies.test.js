import { expect, test } from 'vitest';
import { removeDiscardedMedia } from '../../services/media/files.js';
import { openShop } from '../support/index.js';
import { answered, HOUR, LASTING, pdf, upload } from '../support/messages.js';
import { put } from '../support/teamwork.js';

test("a saved reply's files are kept while any reply or message uses them", async () => {
  const shop = await openShop(LASTING);
  const { mai, somchai } = shop;
  const lina = await shop.chat('telegram');
  const uploaded = async () => (await upload(shop, pdf, somchai)).body.id;
  const [sent, shared, own] = [await uploaded(), await uploaded(), await uploaded()];
  const mediaIds = [own, sent, shared];
  const { body: price } = await somchai.post('/saved-replies', { shortcut: 'price', mediaIds });
  await somchai.post('/saved-replies', { shortcut: 'menu', text: 'Menu', mediaIds: [shared] });
  async function keptAfterAWeek() {
    shop.passTime(8 * 24 * HOUR);
    await removeDiscardedMedia(shop.server.context);
    return Promise.all(mediaIds.map(async (id) => (await mai.get(`/uploads/${id}`)).status));
  }

  const path = `/saved-replies/${price.id}`;
  expect((await put(somchai, path, { shortcut: 'price', text: '$5' })).body).toMatchObject({
    mediaIds,
    attachments: mediaIds.map((id) => ({ id, name: pdf.name })),
  });
  expect(await keptAfterAWeek()).toEqual([200, 200, 200]);
  for (const agent of [mai, shop.dara])
    expect(await answered(agent, lina, '', { mediaId: sent })).toMatchObject({ state: 'sent' });
  await somchai.delete(path);
  expect(await keptAfterAWeek()).toEqual([404, 200, 200]);

  const refused = async (more) =>
    (await somchai.post('/saved-replies', { shortcut: 'x', ...more })).body.code;
  expect(await refused({ mediaIds: Array(11).fill(sent) })).toBe('too_many_files');
  expect(await refused({ mediaIds: [own] })).toBe('file_missing');
  expect(await refused({ text: ' ', mediaIds: [] })).toBe('text_required');
});

test("each agent's own most used come first", async () => {
  const { mai, dara, somchai } = await openShop();
  const ids = {};
  for (const shortcut of ['a', 'b', 'c'])
    ids[shortcut] = (await somchai.post('/saved-replies', { shortcut, text: 'Hi' })).body.id;
  const order = async (agent) =>
    (await agent.get('/saved-replies')).body.items.map(({ shortcut }) => shortcut).join('');

  for (const shortcut of 'cbc') await mai.post(`/saved-replies/${ids[shortcut]}/uses`);

  expect([await order(mai), await order(dara)]).toEqual(['cba', 'abc']);
});
