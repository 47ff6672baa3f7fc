import fs from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { backupStatus } from '../../services/installation/backupStatus.js';
import { openShop, openStorage, until } from '../support/index.js';
import { serveApart } from '../support/kills.js';
import { HOUR, LASTING, pdf, upload } from '../support/messages.js';

/** A shop whose server backs itself up from its next start. */
async function openBackedUpShop(more) {
  const folder = join((await openStorage()).folder, 'backups');
  const env = { ...LASTING.env, LOG_LEVEL: 'silent' };
  const shop = await openShop({ env });
  await upload(shop, pdf);
  Object.assign(env, { BACKUP_DIR: folder, ...more });
  return { shop, folder, status: () => backupStatus(shop.server.context) };
}

const KEEPING_ONE = { BACKUP_PASSPHRASE: 'kettle', BACKUPS_KEPT: '1' };

/** Gives the name of the backup that the server makes when it starts that much later. */
async function nextBackup(shop, hoursLater) {
  shop.passTime(hoursLater * HOUR);
  const from = shop.now();
  await shop.restart();
  return until(async () => {
    const { lastGood, nextAt } = JSON.parse(
      (await shop.server.context.store.installation().facts.get('backupStatus')) ?? '{}',
    );
    return nextAt >= from + 24 * HOUR && basename(lastGood.file);
  }, 80_000);
}

test('the server backs itself up daily, and keeps the stated number', async () => {
  const { shop, folder } = await openBackedUpShop(KEEPING_ONE);
  await nextBackup(shop, 0);
  fs.writeFileSync(join(folder, 'by-hand.age'), '');

  const second = await nextBackup(shop, 25);
  expect(fs.readdirSync(folder)).toEqual(['by-hand.age', second]);
});

test('the last whole backup outlives the stated number', async () => {
  const { shop, folder } = await openBackedUpShop(KEEPING_ONE);
  const whole = await nextBackup(shop, 0);
  fs.rmSync(join(shop.storage.env.DATA_DIR, 'media'), { recursive: true });

  const second = await nextBackup(shop, 25);
  expect(second).toMatch(/-incomplete\.age$/);
  expect(fs.readdirSync(folder)).toEqual([whole, second]);
});

test('a kill in the middle of a backup leaves no part of it once the next is made', async () => {
  const { shop, folder } = await openBackedUpShop(KEEPING_ONE);
  Object.assign(shop.storage.env, { BACKUP_DIR: folder, ...KEEPING_ONE });
  // In a process group of its own, so that the backup's process dies with it, as in a power cut.
  const server = await serveApart(shop, { detached: true });
  await until(() => fs.existsSync(folder) && fs.readdirSync(folder).length > 0).finally(() =>
    process.kill(-server.pid, 'SIGKILL'),
  );
  await server.stop();

  const next = await nextBackup(shop, 25);
  expect(fs.readdirSync(folder)).toEqual([next]);
});

test('a backup that cannot be made is recorded with its cause, and the server serves on', async () => {
  const { shop, status } = await openBackedUpShop();
  await shop.restart();

  await expect.poll(status).toMatchObject({
    isScheduled: true,
    lastGood: null,
    lastFailure: { reason: 'BACKUP_DIR needs BACKUP_PASSPHRASE too' },
  });
  expect((await shop.anyone.get('/health')).status).toBe(200);
});
