import { expect, test } from 'vitest';
import { openShop, until } from '../support/index.js';
import { gate } from '../support/messages.js';

const customerIn = async (agent, chat) => (await agent.conversation(chat.id)).customer;

function noLookupsLeft({ server, organization }) {
  const { db } = server.context.store.read(organization.id);
  return until(async () => !(await db.selectFrom('lookups').select('id').executeTakeFirst()));
}

test('a profile with only a name gives that name, and a failed lookup keeps the placeholder', async () => {
  const shop = await openShop();
  const bopha = shop.customer('messenger', { profile: { name: 'Bopha' } });
  const unknown = shop.customer('messenger', {});
  unknown.chat.id = '27110022334454821';
  unknown.next('profile', { answer: 'refusal' });

  await bopha.write('Hello');
  await unknown.write('Hi');
  await noLookupsLeft(shop);

  expect(await shop.mai.inbox()).toMatchObject([
    { customer: { name: 'Messenger customer 4821' }, lastMessagePreview: 'Hi' },
    { customer: { name: 'Bopha' }, lastMessagePreview: 'Hello' },
  ]);
});

test("TikTok's username gives way to the display name, also after a failed try", async () => {
  const shop = await openShop();
  const linh = shop.customer('tiktok', { name: 'Linh Đỗ', username: 'tea.with.linh' });
  const retry = gate();
  linh.next('profile', { answer: 'crash' });
  linh.next('profile', { before: retry.wait });
  const name = async () => (await shop.mai.inbox())[0].customer.name;

  await linh.write('Hello');
  expect(await name()).toBe('tea.with.linh');
  retry.open();

  await expect.poll(name).toBe('Linh Đỗ');
});

test("a name that arrives after an agent's edit leaves the edit", async () => {
  const shop = await openShop();
  const bopha = shop.customer('messenger', { name: 'Bopha Keo' });
  const lookup = gate();
  bopha.next('profile', { before: lookup.wait });
  await bopha.write('Hello');
  const [row] = await shop.mai.inbox();

  await shop.mai.patch(`/customers/${row.customerId}`, { name: 'Bopha (wholesale)' });
  lookup.open();
  await noLookupsLeft(shop);

  expect((await customerIn(shop.mai, row)).name).toBe('Bopha (wholesale)');
});

test('a long name is shortened between letters, and an invisible one waits for a real one', async () => {
  const { mai, chat } = await openShop();
  const long = await chat('telegram', { name: `${'a'.repeat(78)}👩‍👩‍👧` });
  const blank = await chat('telegram', { name: '\u3164\u200b' });

  expect((await customerIn(mai, long)).name).toBe('a'.repeat(78));
  expect((await customerIn(mai, blank)).name).toBe(`Telegram customer ${blank.chat.id.slice(-4)}`);

  blank.chat.name = 'Niran';
  await blank.write('It is me');
  expect((await customerIn(mai, blank)).name).toBe('Niran');
});
