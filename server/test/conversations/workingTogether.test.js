import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { presenceOn, put } from '../support/teamwork.js';

test('a note reaches no platform, assigns nobody and leaves the chat waiting', async () => {
  const { mai, dara, chat } = await openShop();
  const lina = await chat('whatsapp');
  const { version, lastSeq, ...before } = await dara.conversation(lina.id);
  const fields = { clientId: 'n1', kind: 'note', mentions: [mai.id, mai.id] };

  const note = await dara.reply(lina.id, 'PlatformRejection delivery twice', fields);

  expect(note).toMatchObject({ status: 201, body: { kind: 'note', mentions: [mai.id] } });
  expect((await dara.reply(lina.id, 'PlatformRejection delivery twice', fields)).status).toBe(200);
  expect(await dara.conversation(lina.id)).toMatchObject(before);
  expect((await dara.post(`/messages/${note.body.id}/retry`)).status).toBe(409);
  await mai.settled((await mai.reply(lina.id, 'Hello Lina')).body);
  expect(lina.replies()).toEqual(['Hello Lina']);
});

test('a note that is blank, too long or of an unknown kind is refused, not sent as a reply', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('telegram');
  const codeOf = async (text, more) =>
    (await mai.reply(lina.id, text, { kind: 'note', ...more })).body.code;

  expect(await codeOf(' \n')).toBe('text_required');
  expect(await codeOf('x'.repeat(4001))).toBe('note_too_long');
  expect(await codeOf('Slip', { mediaId: 'm1' })).toBe('note_text_only');
  expect(await codeOf('Hi', { mentions: ['nobody'] })).toBe('not_found');
  expect(await codeOf('Hi', { kind: 'Note' })).toBe('invalid_input');
  expect(await codeOf('Hi', { kind: 'activity' })).toBe('invalid_input');
  expect(await mai.messages(lina.id)).toHaveLength(1);
});

test('of two replies to the same message one is held, and a known clientId never is', async () => {
  const { mai, dara, chat } = await openShop();
  const lina = await chat('telegram');
  await dara.reply(lina.id, 'A note holds nothing up', { kind: 'note' });
  const send = (agent, clientId, seenSeq) => agent.reply(lina.id, clientId, { clientId, seenSeq });

  expect((await send(mai, 'm1', 1)).status).toBe(201);
  expect((await send(mai, 'm2', 1)).status).toBe(201);
  expect(await send(dara, 'd1', 1)).toMatchObject({
    status: 409,
    body: { code: 'answered_meanwhile', sentBy: mai.id },
  });
  expect((await send(dara, 'd1')).status).toBe(201);
  expect((await send(mai, 'm1', 1)).status).toBe(200);
  await expect.poll(lina.replies).toEqual(['m1', 'm2', 'd1']);
  expect((await mai.conversation(lina.id)).assigneeId).toBe(mai.id);
});

test('the team sees who views and types, until they stop or their socket closes', async () => {
  const shop = await openShop();
  const { mai, dara } = shop;
  const { id: conversationId } = await shop.chat('telegram');
  const outsider = await (await shop.addShop('other')).mai.socket();
  const [typist, watcher] = [await mai.socket(), await dara.socket()];
  const maiIs = (typing) => [{ agentId: mai.id, conversationId, typing }];

  typist.send('presence.set', { conversationId, typing: true });
  await expect.poll(() => presenceOn(watcher)).toEqual(maiIs(true));
  shop.passTime(7000);
  await expect.poll(() => presenceOn(watcher)).toEqual(maiIs(false));
  const latecomer = await shop.somchai.socket();
  await expect.poll(() => presenceOn(latecomer)).toEqual(maiIs(false));

  typist.close();
  await expect.poll(() => presenceOn(watcher)).toEqual([]);
  expect(outsider.all('presence')).toEqual([]);
});

test.each([
  ['/labels', { name: ' VIP ' }, { name: 'VIP', tone: 'cyan' }, { name: 'vip' }],
  [
    '/saved-replies',
    { shortcut: '/hi', text: 'Hello {name}' },
    { shortcut: 'hi', text: 'Hello {name}' },
    { shortcut: 'HI', text: 'Hey' },
  ],
])('leads keep %s, which their own organization reads', async (path, typed, stored, twin) => {
  const shop = await openShop();
  const { mai, somchai } = shop;
  const other = await shop.addShop('other');

  expect((await mai.post(path, typed)).status).toBe(403);
  const { body: entry } = await somchai.post(path, typed);
  expect((await somchai.post(path, twin)).status).toBe(409);
  expect((await mai.get(path)).body.items).toMatchObject([stored]);
  expect((await other.mai.get(path)).body.items).toEqual([]);

  const one = `${path}/${entry.id}`;
  expect((await put(somchai, one, twin)).body).toMatchObject({ ...twin, version: 2 });
  expect((await put(other.somchai, one, twin)).status).toBe(404);
  expect((await other.somchai.delete(one)).status).toBe(404);
  expect((await mai.delete(one)).status).toBe(403);
  expect((await somchai.delete(one)).status).toBe(204);
  expect((await mai.get(path)).body.items).toEqual([]);
});

test('two agents labelling at once both succeed, and a deleted label leaves its chats', async () => {
  const shop = await openShop();
  const { mai, dara, somchai } = shop;
  const lina = await shop.chat('telegram');
  const add = async (name) => (await somchai.post('/labels', { name })).body.id;
  const [vip, late] = [await add('VIP'), await add('Late')];
  const labelled = (labelId) => `/conversations/${lina.id}/labels/${labelId}`;

  await Promise.all([put(mai, labelled(vip)), put(dara, labelled(late))]);
  expect(await mai.inbox(`labelId=${vip}`)).toHaveLength(1);
  expect(
    (await (await shop.addShop('other')).mai.get(`/conversations?labelId=${vip}`)).status,
  ).toBe(404);

  await somchai.delete(`/labels/${vip}`);
  expect((await mai.conversation(lina.id)).labelIds).toEqual([late]);
});
