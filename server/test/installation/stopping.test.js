import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openShop, until } from '../support/index.js';
import { gate } from '../support/messages.js';

/** Holds back the transaction that the file `service` begins, and none of a background job's. */
function holdTransaction({ server }, service) {
  const { store } = server.context;
  const { transaction } = store;
  const held = gate();
  vi.spyOn(store, 'transaction').mockImplementation((...given) => {
    if (!new Error().stack.includes(service)) return transaction(...given);
    return (held.result = held.wait().then(() => transaction(...given)));
  });
  return held;
}

/** Stops the server while a transaction waits whose sender has gone, then starts it again. */
async function stopAfterLeaving(shop, service, send) {
  const held = holdTransaction(shop, service);
  const leave = send();
  await held.reached;
  leave();
  const stopping = shop.stopServer();
  // Time for a server that does not wait to be gone.
  await Promise.race([stopping, sleep(600)]);
  held.open();
  await stopping;
  await held.result;
  await shop.restart();
}

test('a stop finishes a request whose sender has hung up', async () => {
  const shop = await openShop();
  await stopAfterLeaving(shop, 'profile.js', () => {
    const caller = new AbortController();
    fetch(`${shop.url}/me`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${shop.mai.accessToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({ displayName: 'Mai Nguyễn' }),
      signal: caller.signal,
    }).catch(() => {});
    return () => caller.abort();
  });

  expect((await shop.mai.get('/me')).body.displayName).toBe('Mai Nguyễn');
});

test('a stop finishes a frame whose socket has closed', async () => {
  const shop = await openShop();
  const { id } = await shop.chat('telegram');
  await shop.restart();
  const socket = await shop.mai.socket();
  const note = { conversationId: id, clientId: 'k1', kind: 'note', text: 'Call her' };
  await stopAfterLeaving(shop, 'reply.js', () => {
    socket.send('message.send', note);
    return socket.close;
  });

  expect((await shop.mai.messages(id)).at(-1).text).toBe('Call her');
});

test('a socket that is opened during a stop does not hold it up', async () => {
  const shop = await openShop();
  const held = holdTransaction(shop, 'profile.js');
  const renaming = shop.mai.patch('/me', { displayName: 'Mai Nguyễn' });
  await held.reached;

  const stopping = shop.stopServer();
  await until(async () => (await shop.anyone.get('/health')).status === 503);
  const wire = connect({ port: new URL(shop.url).port, host: '127.0.0.1', allowHalfOpen: true });
  onTestFinished(() => wire.destroy());
  wire.write(
    'GET /socket HTTP/1.1\r\nHost: x\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );
  const [answer] = await once(wire, 'data');
  held.open();

  await Promise.all([stopping, renaming]);
  expect(String(answer)).toContain('503');
});
