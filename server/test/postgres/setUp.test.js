import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { command, serveProcess } from '../support/command.js';
import { openStorage } from '../support/index.js';

test.each([[['restore', 'a.age']], [['move-to-postgres']]])(
  '%j is refused while a server is running on the target',
  async (args) => {
    const storage = await openStorage();
    const server = await serveProcess(storage);
    onTestFinished(() => server.stop());

    const { stderr } = await command(storage, args, { env: { BACKUP_PASSPHRASE: 'unused' } });

    expect(stderr).toMatch(/already running on DATABASE_URL/);
  },
);

test("a database that cannot hold every customer's letters is refused", async () => {
  const storage = await openStorage();
  const url = new URL(`${storage.env.DATABASE_URL}_latin`);
  const client = new pg.Client(storage.env.DATABASE_URL);
  await client.connect();
  await client
    .query(`create database ${url.pathname.slice(1)} encoding 'LATIN1' template template0`)
    .finally(() => client.end());

  const { stderr } = await command(storage, ['org', 'list'], { env: { DATABASE_URL: url.href } });

  expect(stderr).toMatch(/its encoding is LATIN1; create it as UTF8\n$/);
});
