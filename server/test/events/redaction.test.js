import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered, channelsWith, latestIn } from '../support/messages.js';

/** The whole log as text, once its cursors are seen to have no hole. */
async function logOf(agent) {
  const items = [];
  for (let since = 0; since !== null;) {
    const { body } = await agent.get(`/events?since=${since}`);
    items.push(...body.items);
    since = body.nextCursor;
  }
  expect(items.map(({ cursor }) => cursor)).toEqual(items.map((_, at) => at + 1));
  return JSON.stringify(items);
}

test.each(channelsWith('deletionEvent'))(
  'a message deleted on %s leaves the event log, with its preview and its quotes',
  async (kind) => {
    const { mai, chat } = await openShop();
    const lina = await chat(kind, { name: 'Lina' }, 'Hello there');
    await lina.write('My card is 4111');
    const written = lina.latest();
    await answered(mai, lina, 'Thank you', { quoteId: (await latestIn(mai, lina)).id });
    expect(await logOf(mai)).toContain('card is');

    await lina.remove(written);
    const log = await logOf(mai);
    expect(log).not.toContain('card is');
    expect(log).toContain('"lastMessagePreview":"Hello there"');
    expect(log).toContain('Thank you');
  },
);

test('its earlier wordings go too, and so does one whose deletion came first', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp', { name: 'Lina' }, 'First secret');
  await lina.edit(lina.latest(), 'Second secret');
  await lina.remove(lina.latest());
  const late = lina.compose('Third secret');
  await lina.remove(lina.latest());
  await lina.post(late);

  expect(await logOf(mai)).not.toContain('secret');
});

test("a deleted customer's details leave the event log, also those of a record merged into them", async () => {
  const { somchai } = await openShop();
  const add = async (name, phone) =>
    (await somchai.post('/customers', { name, phone, source: 'walk_in' })).body;
  const [lina, double] = [await add('Lina', '0901234567'), await add('Lina T', '0907654321')];
  await add('Niran', '0911111111');
  await somchai.post('/deals', {
    customerId: double.id,
    title: 'Wedding tea',
    amount: 5,
    stage: 'new',
  });
  await somchai.post(`/customers/${double.id}/merge`, { intoId: lina.id });
  expect(await logOf(somchai)).toContain('Wedding');

  await somchai.delete(`/customers/${lina.id}`);
  const log = await logOf(somchai);
  expect(log).not.toMatch(/Lina|901234567|907654321|Wedding/);
  expect(log).toContain('+84911111111');
  expect(log).toContain('customer.deleted');
});
