import { expect, test } from 'vitest';
import { openShop, until } from '../support/index.js';
import { valueIn } from '../support/messages.js';

test('a large batch is stored in turns, between which another organization reads and writes', async () => {
  const shop = await openShop();
  const other = await shop.addShop('orchid');
  const [lina, niran] = [shop.customer('whatsapp'), other.customer('telegram')];
  const body = lina.compose('Hello');
  const value = valueIn(body);
  // A new customer costs PostgreSQL a dozen round trips, so fewer make as long a batch.
  const length = shop.storage.env.DATABASE_URL ? 200 : 800;
  const numbers = Array.from({ length }, (_, at) => String(84_900_000_000 + at));
  value.contacts = numbers.map((number) => ({ wa_id: number, profile: { name: 'Buyer' } }));
  value.messages = numbers.map((from) => ({
    ...value.messages[0],
    from,
    from_user_id: undefined,
    id: `wamid.${from}`,
  }));
  const { store } = shop.server.context;
  const stored = async () =>
    (await store.read(shop.organization.id).organization.get()).customerCount;

  const batch = lina.post(body);
  await until(stored);
  expect(await niran.write('Anyone there?')).toBe(200);
  expect(await other.mai.inbox()).toHaveLength(1);
  expect(await stored()).toBeLessThan(numbers.length);

  await batch;
  await expect.poll(stored).toBe(numbers.length);
});

test("one organization's backlog of writes does not stand before another's", async () => {
  const shop = await openShop();
  const other = await shop.addShop('orchid');
  const { store } = shop.server.context;
  let done = 0;
  const write = ({ id }) => store.transaction(id, ({ organization }) => organization.get());

  const backlog = Array.from({ length: 3000 }, () =>
    write(shop.organization).then(() => (done += 1)),
  );
  await write(other.organization);
  expect(done).toBeLessThan(1500);
  await Promise.all(backlog);
});
