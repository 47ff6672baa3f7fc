import { expect, test } from 'vitest';
import { channels } from '../../channels/index.js';
import { updateAccount } from '../../services/channelAccounts/accounts.js';
import { openPublicShop } from '../support/accounts.js';
import { answered, HOUR } from '../support/messages.js';

const itemOf = (event) =>
  channels.messenger.read({
    entry: [{ id: '1', messaging: [{ sender: { id: '2' }, recipient: { id: '1' }, ...event }] }],
  })[0];

const pageSeenBy = async (agent) =>
  (await agent.get('/channels')).body.items.find(({ kind }) => kind === 'messenger');

test("a Shop's product, a button template's echo and a second link are kept", () => {
  const referral = { product: { id: '4821' } };
  expect(itemOf({ message: { mid: 'm', text: 'In stock?', referral } }).referral).toMatchObject({
    source: 'product',
    title: '4821',
  });

  const buttons = [
    { type: 'web_url', title: 'Shop', url: 'https://example.com/' },
    { type: 'postback', title: 'Call me', payload: 'CALL' },
  ];
  const payload = { template_type: 'button', text: 'What next?', buttons };
  const echo = itemOf({
    message: { mid: 'm', is_echo: true, attachments: [{ type: 'template', payload }] },
  });
  expect([echo.text, echo.content]).toEqual([
    'What next?\n[Shop] https://example.com/\n[Call me]',
    undefined,
  ]);

  const attachments = ['a', 'b', 'c'].map((name) => ({
    type: 'fallback',
    payload: { url: `https://${name}.example/`, title: name.toUpperCase() },
  }));
  expect(itemOf({ message: { mid: 'm', text: 'https://c.example/', attachments } })).toMatchObject({
    text: 'https://c.example/\nB https://b.example/',
    content: { type: 'link', url: 'https://a.example/' },
  });
});

test('a policy warning shows until the administrator checks, and a block until it is lifted', async () => {
  const shop = await openPublicShop();
  const lina = shop.customer('messenger');
  function notice(action, reason) {
    shop.passTime(1000);
    return lina.eventOf('policyEvent', action, reason, shop.now());
  }

  const warning = notice('warning', 'Too many promotions');
  await lina.post(warning);
  expect(await pageSeenBy(shop.mai)).toMatchObject({
    warning: 'Too many promotions',
    problem: null,
  });
  expect((await shop.channel('check', ['messenger'])).stdout).toContain('Too many promotions');
  await lina.post(warning);
  expect((await pageSeenBy(shop.mai)).warning).toBeNull();

  const block = notice('block', 'Spam');
  await lina.post(block);
  expect((await pageSeenBy(shop.mai)).problem).toBe('restricted');
  await lina.post(notice('unblock'));
  await lina.post(block);
  expect((await pageSeenBy(shop.mai)).problem).toBeNull();
  expect(await shop.mai.inbox()).toEqual([]);
});

test('a chat that another app holds fails alone, and can be taken where the Page allows it', async () => {
  const shop = await openPublicShop();
  const { mai, dara } = shop;
  const lina = await shop.chat('messenger', { name: 'Lina', isHeldElsewhere: true });
  const refused = await answered(mai, lina, 'Yes');
  const takeControl = (agent) => agent.post(`/messages/${refused.id}/take-control`);
  expect(refused.failureCode).toBe('held_by_other_app');

  shop.atPlatform('messenger').forbidsTakingControl = true;
  expect(await takeControl(mai)).toMatchObject({ status: 409, body: { code: 'control_refused' } });
  expect((await pageSeenBy(mai)).problem).toBeNull();

  shop.atPlatform('messenger').forbidsTakingControl = false;
  await takeControl(mai);
  expect((await mai.settled(refused)).state).toBe('sent');
  expect((await takeControl(dara)).status).toBe(200);
  expect(lina.replies()).toEqual(['Yes']);
});

test("without access to profiles, the name comes from the chat's participants", async () => {
  const shop = await openPublicShop();
  shop.atPlatform('messenger').lacksProfileAccess = true;

  const bopha = await shop.chat('messenger', { name: 'Bopha Keo' });

  expect((await shop.mai.conversation(bopha.id)).customer.name).toBe('Bopha Keo');
});

test('changing humanAgent moves the countdowns at once', async () => {
  const shop = await openPublicShop();
  const lina = await shop.chat('messenger');
  const socket = await shop.mai.socket();
  const endsAt = async () => Date.parse((await shop.mai.conversation(lina.id)).replyWindowEndsAt);
  const change = async (humanAgent) =>
    updateAccount(shop.server.context, await shop.stored(shop.accounts.messenger.id), {
      settings: { humanAgent },
    });
  const first = await endsAt();

  await change(true);
  const { data: row } = await socket.frame('conversation.updated');
  expect(Date.parse(row.replyWindowEndsAt)).toBe(first + 6 * 24 * HOUR);
  await change(false);
  expect(await endsAt()).toBe(first);
});
