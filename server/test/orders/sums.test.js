import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderSources } from '../../../rules/orders.js';
import { openShop } from '../support/index.js';
import { addWalkIn, listOf, postOrder } from '../support/records.js';

const FILTERS = [
  '',
  'status=cancelled',
  'dispatched=true',
  'status=active&dispatched=false',
  ...orderSources.map((source) => `source=${source}&dispatched=false`),
];

function sumOf(orders, status) {
  const totals = orders.filter((order) => order.status === status).map(({ total }) => total);
  const sum = totals.reduce((before, total) => before + Number(total), 0);
  return { count: totals.length, total: sum.toFixed(2) };
}

test('after any work on orders, two agents at once, each sum is that of its list', async () => {
  const shop = await openShop();
  const { mai, somchai } = shop;
  const lina = await shop.chat('telegram');
  const walkIn = await addWalkIn(mai);
  const other = (await shop.addShop('orchid')).mai;
  await postOrder(other, (await addWalkIn(other)).id);
  const ids = [];
  const saved = async (saving) => ids.push((await saving).body.id);
  const deed = fc.constantFrom(
    (_id, qty) => saved(postOrder(mai, walkIn.id, { qty })),
    (_id, qty) => saved(postOrder(somchai, lina.customerId, { qty, conversationId: lina.id })),
    (id) => somchai.post(`/orders/${id}/cancel`),
    (id) => mai.post('/orders/dispatch', { ids: [id, ids[0]], dispatched: true }),
    (id) => somchai.post('/orders/dispatch', { ids: [id], dispatched: false }),
    (id) => mai.patch(`/orders/${id}`, { deliveryNote: 'At the gate' }),
  );
  await saved(postOrder(mai, walkIn.id));

  const rounds = fc.array(fc.tuple(deed, fc.integer({ min: 1, max: 99 })), { maxLength: 6 });
  for (const round of fc.sample(rounds, { seed: 1, numRuns: 25 }))
    await Promise.all(round.map(([act, n]) => act(ids[n % ids.length], n)));
  await somchai.post(`/customers/${lina.customerId}/merge`, { intoId: walkIn.id });

  for (const filter of FILTERS) {
    const orders = await listOf(mai, `/orders?limit=100&${filter}`);
    expect(orders, filter).not.toEqual([]);
    expect((await mai.get(`/orders/sums?${filter}`)).body, filter).toEqual({
      active: sumOf(orders, 'active'),
      cancelled: sumOf(orders, 'cancelled'),
    });
  }
});
