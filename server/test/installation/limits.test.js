import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';

test('1,200 requests in a burst are all answered', async () => {
  const { mai } = await openShop();
  const statuses = new Set();
  for (let burst = 0; burst < 12; burst += 1) {
    for (const { status } of await Promise.all(
      Array.from({ length: 100 }, () => mai.get('/agents')),
    ))
      statuses.add(status);
  }
  expect([...statuses]).toEqual([200]);
});

test('an agent past the rate is refused, while colleagues and webhooks go on', async () => {
  const { mai, dara, customer } = await openShop({ env: { REQUESTS_PER_MINUTE: '3' } });
  const lina = customer('whatsapp');
  for (let request = 0; request < 3; request += 1) await mai.get('/me');

  const refused = await mai.get('/me');
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_requests' } });
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await dara.get('/me')).status).toBe(200);
  expect(await Promise.all([1, 2, 3, 4, 5].map((n) => lina.write(`${n}`)))).toEqual(
    Array(5).fill(200),
  );
});

test('a body or a page past its limit is refused', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('telegram');

  expect(await mai.reply(lina.id, 'x'.repeat(1024 * 1024))).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
  expect(await mai.get('/conversations?limit=101')).toMatchObject({
    status: 400,
    body: { field: 'limit' },
  });
});

test('a short list comes whole, or in pages when a limit is given', async () => {
  const { mai } = await openShop();
  const { body: whole } = await mai.get('/agents');
  const { body: first } = await mai.get('/agents?limit=2');
  const { body: rest } = await mai.get(`/agents?limit=2&cursor=${first.nextCursor}`);

  expect([first.items.length, rest.nextCursor, whole.nextCursor]).toEqual([2, null, null]);
  expect([...first.items, ...rest.items]).toEqual(whole.items);
  for (const query of ['limit=101', 'cursor=zz'])
    expect((await mai.get(`/agents?${query}`)).status).toBe(400);
});
