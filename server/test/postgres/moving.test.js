import { expect, onTestFinished, test, vi } from 'vitest';
import { command, serveProcess } from '../support/command.js';
import { openShop, openStorage } from '../support/index.js';

test('a SQLite installation moves to PostgreSQL with its sign-ins, cursors and channels', async () => {
  const { env: postgres } = await openStorage();
  vi.stubEnv('TEST_POSTGRES_URL', '');
  onTestFinished(() => vi.unstubAllEnvs());
  const shop = await openShop();
  const lina = await shop.chat('whatsapp', { name: 'Lina Tran', phone: '+84901234567' });
  const { cursor } = await shop.mai.socket();
  const before = await shop.mai.inbox('q=lina');
  const env = { DATABASE_URL: postgres.DATABASE_URL, SECRET_KEY: postgres.SECRET_KEY };

  // A try that failed must not tie the target to the key that it was made with.
  const first = { ...env, SECRET_KEY: 'ab'.repeat(32) };
  expect((await command(shop.storage, ['move-to-postgres'], { env: first })).stderr).toMatch(
    /already running/,
  );
  await shop.stopServer();
  expect((await command(shop.storage, ['move-to-postgres'], { env })).stderr).toBe('');
  expect((await command(shop.storage, ['serve'])).stderr).toMatch(/has moved to PostgreSQL/);

  const server = await serveProcess(shop.storage, {
    env: { ...env, PORT: new URL(shop.url).port },
  });
  onTestFinished(() => server.stop());
  expect(await shop.mai.inbox('q=lina')).toEqual(before);
  const socket = await shop.mai.socket(cursor);
  await lina.write('Moved yet?');
  await socket.frame('message.new', ({ text }) => text === 'Moved yet?');
  await shop.mai.settled((await shop.mai.reply(lina.id, 'Yes')).body);
  expect(lina.replies()).toEqual(['Yes']);
  expect(socket.all('reset')).toEqual([]);
});
