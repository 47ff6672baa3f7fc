import { Client, fetch, FormData } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { openShop } from '../support/index.js';
import { serveApart } from '../support/kills.js';

// No file may grow past 2,000 blocks, which the system enforces as a full disk would.
const SMALL_DISK = ['/bin/sh', '-c', 'ulimit -f 2000; exec "$0" "$@"'];

test('a webhook that the disk refuses gets a 5xx, and is stored when it comes again', async () => {
  const shop = await openShop();
  const lina = await shop.chat('telegram');
  const server = await serveApart(shop, { through: SMALL_DISK });

  let [body, status, acknowledged] = [null, 200, 0];
  for (; status === 200 && acknowledged < 95; acknowledged += 1) {
    body = lina.compose('x'.repeat(20_000));
    status = await lina.post(body);
  }
  expect(status).toBe(500);
  expect(await shop.mai.messages(lina.id)).toHaveLength(acknowledged);

  await server.stop();
  await shop.restart();
  expect(await lina.post(body)).toBe(200);
  expect(await shop.mai.messages(lina.id)).toHaveLength(acknowledged + 1);
});

test('an upload that the disk refuses leaves its connection usable', async () => {
  const shop = await openShop();
  const server = await serveApart(shop, { through: SMALL_DISK });
  onTestFinished(() => server.stop());
  const dispatcher = new Client(shop.url);
  onTestFinished(() => dispatcher.destroy());
  const headers = { authorization: `Bearer ${shop.mai.accessToken}` };
  const body = new FormData();
  body.set('file', new Blob([Buffer.alloc(8_000_000)]), 'large.bin');

  const refused = await fetch(`${shop.url}/media`, { dispatcher, headers, method: 'POST', body });
  expect((await refused.json()).code).toBe('server_error');
  expect((await fetch(`${shop.url}/me`, { dispatcher, headers })).status).toBe(200);
});
