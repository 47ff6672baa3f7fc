import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { serveProcess } from '../support/command.js';
import { openShop } from '../support/index.js';

/** A relay to the database. The next connection to say `words` passes them on and then nothing more. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port, allowHalfOpen: true };
  const sockets = [];
  let trap = null;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    sockets.push(
      near.on('error', () => {}),
      far.on('error', () => {}),
    );
    near.pipe(far).pipe(near);
    near.on('data', (bytes) => {
      if (!trap || !bytes.includes(trap.words)) return;
      near.unpipe(far);
      far.unpipe(near);
      trap.spring();
      trap = null;
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => [relay.close(), sockets.forEach((socket) => socket.destroy())]);
  url.port = relay.address().port;
  return {
    url: url.href,
    silenceAt: (words) => new Promise((spring) => (trap = { words, spring })),
  };
}

test('a connection that goes silent in a transaction is replaced, and holds up no stop', async () => {
  const shop = await openShop();
  const lina = await shop.chat('whatsapp');
  const relay = await relayTo(shop.storage.env.DATABASE_URL);
  await shop.stopServer();
  const env = { DATABASE_URL: relay.url, PORT: new URL(shop.url).port };
  const server = await serveProcess(shop.storage, { env });
  onTestFinished(() => server.stop('SIGKILL'));

  const body = lina.compose('Into the void');
  let silent = relay.silenceAt('Into the void');
  const lost = lina.post(body);
  await silent;
  expect(await lina.write('Behind it')).toBe(200);
  expect(await lost).toBe(500);
  expect(server.output.stderr).toContain('went silent');
  expect(await lina.post(body)).toBe(200);
  expect(await shop.mai.messages(lina.id)).toHaveLength(3);

  silent = relay.silenceAt('At the end');
  lina.post(lina.compose('At the end'));
  await silent;
  expect(await server.stop()).toBe(0);
});

test('a statement that is merely slow is left to finish', async () => {
  const shop = await openShop();
  const client = new pg.Client(shop.storage.env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());

  await client.query('begin; lock table labels');
  const reading = shop.mai.get('/labels');
  await client.query('select pg_sleep(6.5); commit');
  expect((await reading).status).toBe(200);
});
