import { expect, test } from 'vitest';
import { approveBusinessOwner, listBusinessOwners } from '../../services/admin/businessOwners.js';
import { openPublicShop } from '../support/accounts.js';
import { answered, HOUR, LASTING, said } from '../support/messages.js';

async function openWithOwner({ isApproved = true } = {}) {
  const shop = await openPublicShop({ ...LASTING.env });
  const { id, externalId } = shop.accounts.telegram;
  const hoa = shop.simulator.owner(externalId, { name: 'Hoa', username: 'LotusTea' });
  const approve = (approved) =>
    shop.administer(approveBusinessOwner, { id, owner: hoa.owner.id, approved });
  if (isApproved) await approve(true);

  async function chat(person = { name: 'Lina' }) {
    const writer = hoa.customer(person);
    await writer.write('Hello');
    return { ...writer, id: (await shop.mai.inbox())[0].id };
  }
  return { shop, mai: shop.mai, hoa, approve, chat };
}

test("an owner's chats arrive only once the administrator has approved them", async () => {
  const { shop, mai, hoa } = await openWithOwner({ isApproved: false });
  await hoa.attach();
  const lina = hoa.customer({ name: 'Lina' });
  expect(await lina.write('Before')).toBe(200);
  await lina.answerOutside('Also before');
  expect(await mai.inbox()).toEqual([]);

  expect((await shop.channel('owners', ['telegram'])).stdout).toContain('@LotusTea: not approved');
  expect((await shop.channel('approve', ['telegram', '@nobody'])).stderr).toContain(
    'Nobody called',
  );
  expect((await shop.channel('approve', ['telegram', '@lotustea', '--json'])).json).toEqual({
    id: hoa.owner.id,
    name: 'Hoa',
    username: 'LotusTea',
    mayReply: true,
    approved: true,
  });
  await lina.write('After');

  expect(await mai.inbox()).toMatchObject([
    { customer: { name: 'Lina' }, lastMessagePreview: 'After', unreadCount: 1 },
  ]);
  const asAgent = listBusinessOwners(shop.server.context, mai, { id: shop.accounts.telegram.id });
  await expect(asAgent).rejects.toMatchObject({ code: 'administrators_only' });
});

test("replies go in the owner's name for 24 hours, apart from the same person's chat with the bot", async () => {
  const { shop, mai, hoa, chat } = await openWithOwner();
  await hoa.attach();
  const withBot = await shop.chat('telegram');
  const lina = await chat({ name: 'Lina', userId: withBot.chat.id });
  const [row, botRow] = await mai.inbox();
  expect(Math.round((Date.parse(row.replyWindowEndsAt) - shop.now()) / HOUR)).toBe(24);
  expect(botRow).toMatchObject({ id: withBot.id, replyWindowEndsAt: null });

  await answered(mai, lina, 'From the shop');
  await answered(mai, withBot, 'From the bot');
  expect([lina.replies(), withBot.replies()]).toEqual([['From the shop'], ['From the bot']]);

  shop.passTime(25 * HOUR);
  expect((await answered(mai, lina, 'Late')).failureCode).toBe('business_window_closed');
});

test("the owner's replies, away messages, edits and deletions show", async () => {
  const { mai, hoa, chat } = await openWithOwner();
  await hoa.attach();
  const lina = await chat();
  const hello = lina.latest();

  await lina.answerOutside({ text: 'We are closed', isAutomatic: true });
  expect((await mai.conversation(lina.id)).waitingSince).not.toBeNull();
  await lina.answerOutside('Here now');
  expect((await mai.conversation(lina.id)).waitingSince).toBeNull();
  await lina.edit(lina.latest(), 'I am here now');
  await lina.remove(hello);

  expect(await said(mai, lina)).toMatchObject([
    { text: '', deletedAt: expect.any(String) },
    { text: 'We are closed', senderType: 'automatic' },
    { text: 'I am here now', senderType: 'outside' },
  ]);
});

test('a chat outlasts a new connection, and stops with a detached bot or a revoked approval', async () => {
  const { shop, mai, hoa, chat, approve } = await openWithOwner();
  await hoa.attach();
  const lina = await chat();

  await hoa.detach();
  expect((await answered(mai, lina, 'One')).failureCode).toBe('business_disconnected');
  shop.passTime(2000);
  await hoa.attach();
  expect((await answered(mai, lina, 'Two')).state).toBe('sent');

  await approve(false);
  await lina.write('Unseen');
  expect((await answered(mai, lina, 'Three')).failureCode).toBe('business_not_approved');
  expect((await said(mai, lina)).map(({ text }) => text)).toEqual(['Hello', 'One', 'Two', 'Three']);
});

test('a bot that was set up before asks for these updates, and learns of an earlier connection', async () => {
  const { shop, mai, hoa, chat } = await openWithOwner();
  const bot = shop.atPlatform('telegram');
  bot.allowedUpdates = ['message', 'edited_message'];
  await hoa.attach();

  await shop.restart();
  await expect.poll(() => bot.allowedUpdates).toContain('business_message');

  expect((await answered(mai, await chat(), 'Welcome')).state).toBe('sent');
});
