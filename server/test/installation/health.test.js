import fs from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../support/clients.js';
import { command, serveProcess } from '../support/command.js';
import { openShop, openStorage } from '../support/index.js';
import { pdf, upload } from '../support/messages.js';

const healthOf = async ({ anyone }) => {
  const { status, body } = await anyone.get('/health');
  return [status, body.code];
};

test('health fails when the data folder vanishes under the server', async () => {
  const shop = await openShop({ env: { LOG_LEVEL: 'silent' } });
  expect(await healthOf(shop)).toEqual([200, undefined]);

  fs.rmSync(shop.storage.env.DATA_DIR, { recursive: true });
  await expect.poll(() => healthOf(shop)).toEqual([503, 'data_folder_missing']);
});

test('a server that starts empty says so, and has the platforms try again', async () => {
  const storage = await openStorage();
  const server = await serveProcess(storage);
  onTestFinished(() => server.stop());
  const webhook = () => httpClient(() => server.url).post('/webhooks/whatsapp/some-id', {});

  await expect.poll(() => server.output.stderr).toContain('started EMPTY');
  expect(await webhook()).toMatchObject({ status: 503, body: { code: 'started_empty' } });
  const place = '--name L --country VN --timezone UTC --currency USD'.split(' ');
  await command(storage, ['org', 'add', 'lotus', ...place]);
  expect((await webhook()).status).toBe(404);
});

test.runIf(fs.existsSync('/dev/full'))('a full disk under the log ends nothing', async () => {
  const shop = await openShop();
  const lina = await shop.chat('telegram');
  await shop.stopServer();
  const server = await serveProcess(shop.storage, {
    env: { PORT: new URL(shop.url).port, LOG_LEVEL: 'debug' },
    through: ['/bin/sh', '-c', 'exec "$@" 2>/dev/full', 'sh'],
  });
  onTestFinished(() => server.stop());

  // Each of these is worth a warning.
  for (const text of ['One', 'Two']) {
    lina.next('send', { lose: 'gateway' });
    await shop.mai.settled((await shop.mai.reply(lina.id, text)).body);
  }
  expect(await server.stop()).toBe(0);
});

test.skipIf(process.platform === 'win32')(
  'stored data is private, in a folder that was open too',
  async () => {
    const shop = await openShop();
    await upload(shop, pdf);
    await shop.stopServer();
    const { DATA_DIR } = shop.storage.env;
    const paths = () =>
      ['', ...fs.readdirSync(DATA_DIR, { recursive: true })].map((name) => join(DATA_DIR, name));
    for (const path of paths()) fs.chmodSync(path, fs.statSync(path).isDirectory() ? 0o755 : 0o644);

    const server = await serveProcess(shop.storage, { env: { PORT: new URL(shop.url).port } });
    onTestFinished(() => server.stop());
    expect((await upload(shop, pdf)).status).toBe(201);
    expect(paths().filter((path) => fs.statSync(path).mode & 0o077)).toEqual([]);
  },
);

test("a folder that also holds other programs' files keeps its mode", async () => {
  const storage = await openStorage();
  const { DATA_DIR } = storage.env;
  fs.mkdirSync(join(DATA_DIR, 'theirs'), { recursive: true });
  fs.chmodSync(DATA_DIR, 0o755);

  await command(storage, ['org', 'list']);
  expect(fs.statSync(DATA_DIR).mode & 0o777).toBe(0o755);
});
