import fs from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { command } from '../support/command.js';
import { openShop } from '../support/index.js';

test('no new key is made when the key is missing', async () => {
  const { storage, stopServer } = await openShop();
  await stopServer();
  const key = join(storage.env.DATA_DIR, 'secret.key');
  fs.rmSync(key);

  expect((await command(storage, ['serve'])).stderr).toMatch(
    /^error: The key to this data is missing/,
  );
  expect(fs.existsSync(key)).toBe(false);
});

test('data from a newer release is refused', async () => {
  const { storage, stopServer } = await openShop();
  await stopServer();
  new Database(join(storage.env.DATA_DIR, 'team-inbox.sqlite'))
    .exec("insert into migrations values ('999-later')")
    .close();

  expect((await command(storage, ['serve'])).stderr).toMatch(
    /^error: This data was written by a newer release/,
  );
});
