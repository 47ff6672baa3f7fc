import fs from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { agentClient, httpClient } from '../support/clients.js';
import { command, serveProcess } from '../support/command.js';
import { openShop, openStorage, testOnce } from '../support/index.js';
import { fetchFile, pdf, upload } from '../support/messages.js';
import { codeFor, turnOnTwoStep } from '../support/twoStep.js';

// Each use of a passphrase takes seconds, by design, so no test has more than six.
const env = { BACKUP_PASSPHRASE: 'ấm nước đang sôi' };

async function backupOf({ storage }) {
  const file = join(storage.folder, 'shop.age');
  expect((await command(storage, ['backup', file], { env })).stderr).toBe('');
  return file;
}

test('a backup of a running server restores whole, signs everyone out and resends nothing', async () => {
  const shop = await openShop();
  const lina = await shop.chat('telegram', { name: 'Đặng Thị Hồng' }, 'My secret address');
  const { cursor } = await shop.mai.socket();
  const photo = join('media', 'ab', 'slip');
  fs.mkdirSync(join(shop.storage.env.DATA_DIR, 'media', 'ab'), { recursive: true });
  fs.writeFileSync(join(shop.storage.env.DATA_DIR, photo), 'x'.repeat(300_000));
  const pending = await shop.server.context.store.transaction(
    shop.organization.id,
    async (change) => {
      const fields = {
        conversationId: lina.id,
        seq: 99,
        direction: 'out',
        text: 'Waiting its turn',
        state: 'sending',
      };
      const message = await change.messages.add(fields);
      await change.deliveries.add(await change.conversations.get(lina.id), message.id);
      const putOff = { tries: 1, runAt: change.now + 3_600_000 };
      await change.db.updateTable('deliveries').set(putOff).execute();
      return message;
    },
  );
  const file = await backupOf(shop);
  expect(fs.readFileSync(file).includes('secret address')).toBe(false);
  await shop.stopServer();

  const target = await openStorage();
  expect((await command(target, ['restore', file], { env })).stderr).toBe('');
  const server = await serveProcess(target);
  onTestFinished(() => server.stop());
  const urlOf = () => server.url;
  const mai = agentClient(
    urlOf,
    (await httpClient(urlOf).post('/auth/login', shop.credentials('mai'))).body,
  );

  expect((await httpClient(urlOf, shop.mai.accessToken).get('/me')).status).toBe(401);
  expect((await mai.socket(cursor)).frames[0].type).toBe('reset');
  expect(await mai.inbox('q=dang hong')).toMatchObject([{ id: lina.id }]);
  expect(fs.readFileSync(join(target.env.DATA_DIR, photo))).toHaveLength(300_000);
  expect(await mai.settled(pending)).toMatchObject({
    state: 'failed',
    failureReason: 'May not have been delivered',
  });
  await mai.settled((await mai.reply(lina.id, 'We are back')).body);
  expect(lina.replies()).toEqual(['We are back']);
});

test('a restore that cannot work says why and leaves the target as it was', async () => {
  const shop = await openShop();
  const file = await backupOf(shop);
  await shop.stopServer();
  const cut = join(shop.storage.folder, 'cut.age');
  fs.writeFileSync(cut, fs.readFileSync(file).subarray(0, -20));
  const target = await openStorage();
  const restore = async (storage, from, more) =>
    (await command(storage, ['restore', from], { env: { ...env, ...more } })).stderr;

  expect(await restore(shop.storage, file)).toMatch(
    /^error: The target already holds an organization/,
  );
  expect(await restore(target, file, { BACKUP_PASSPHRASE: 'guess' })).toMatch(
    /^error: The passphrase is wrong/,
  );
  expect(await restore(target, cut)).toMatch(/^error: .* is damaged or cut short\n$/);
  expect(await restore(target, file)).toBe('');
});

test('two-step and files survive a restore under another key, however the accents are typed', async () => {
  const shop = await openShop();
  const lina = await shop.chat('telegram');
  const mediaId = (await upload(shop, pdf)).body.id;
  await shop.mai.settled((await shop.mai.reply(lina.id, '', { mediaId })).body);
  const { key } = await turnOnTwoStep(shop, shop.mai);
  const file = await backupOf(shop);
  await shop.stopServer();
  const target = await openStorage();
  await command(target, ['org', 'list']);
  target.env.SECRET_KEY = 'cd'.repeat(32);

  const typed = { BACKUP_PASSPHRASE: env.BACKUP_PASSPHRASE.normalize('NFD') };
  expect((await command(target, ['restore', file], { env: typed })).stderr).toBe('');
  const server = await serveProcess(target);
  onTestFinished(() => server.stop());
  const urlOf = () => server.url;
  const form = { ...shop.credentials('mai'), code: codeFor(shop, key) };
  const mai = agentClient(urlOf, (await httpClient(urlOf).post('/auth/login', form)).body);
  const { attachmentUrl } = (await mai.messages(lina.id)).findLast((row) => row.attachmentUrl);
  expect((await fetchFile(server, attachmentUrl)).bytes).toEqual(pdf.bytes);
});

testOnce('a wrong path is named, and nothing but a backup is ever replaced', async () => {
  const shop = await openShop();
  const refusal = async (...args) => (await command(shop.storage, args, { env })).stderr;
  await upload(shop, pdf);
  await shop.stopServer();

  expect(await refusal('backup', 'no/a.age')).toBe(
    'error: Cannot write no/a.age (no such file or folder)\n',
  );
  expect(await refusal('backup', 'data')).toBe('error: data is a folder; name a file\n');
  expect(await refusal('restore', 'a.age')).toBe(
    'error: Cannot read a.age (no such file or folder)\n',
  );
  for (const name of ['team-inbox.sqlite', 'team-inbox.sqlite-wal', 'secret.key', 'media/a.age'])
    expect(await refusal('backup', `data/${name}`, '--replace')).toMatch(
      /is part of the live data/,
    );
  fs.writeFileSync(join(shop.storage.folder, 'notes.txt'), 'Mine');
  expect(await refusal('backup', 'notes.txt', '--replace')).toMatch(/exists and is not a backup/);
  expect(fs.readFileSync(join(shop.storage.folder, 'notes.txt'), 'utf8')).toBe('Mine');
  expect(fs.readdirSync(shop.storage.folder)).toEqual(['data', 'notes.txt']);
});

test('a wrong key is refused in plain words', async () => {
  const { storage } = await openShop();
  const { stderr } = await command(storage, ['backup', 'unused'], {
    env: { ...env, SECRET_KEY: 'ab'.repeat(32) },
  });

  expect(stderr).toBe('error: SECRET_KEY is not the key that this data was stored with\n');
});

const backUp = ({ storage }, ...args) => command(storage, ['backup', ...args, '--json'], { env });

const loseMedia = ({ storage }) =>
  fs.rmSync(join(storage.env.DATA_DIR, 'media'), { recursive: true });

testOnce(
  'with its media lost the rest is saved, also over a backup that lacks it too',
  async () => {
    const shop = await openShop();
    await upload(shop, pdf);
    loseMedia(shop);
    expect((await backUp(shop, 'rest.age')).json).toMatchObject({ files: 0, missingFiles: 1 });

    await upload(shop, pdf);
    expect((await backUp(shop, 'rest.age')).json).toMatchObject({ files: 1, missingFiles: 1 });
    expect(fs.readdirSync(shop.storage.folder)).toEqual(['data', 'rest.age']);
  },
);

describe('a backup that holds media which has since been lost', () => {
  async function backedUpBeforeTheLoss() {
    const shop = await openShop();
    await upload(shop, pdf);
    const file = await backupOf(shop);
    loseMedia(shop);
    await upload(shop, pdf);
    return { shop, file };
  }

  testOnce('is kept', async () => {
    const { shop, file } = await backedUpBeforeTheLoss();
    const good = fs.readFileSync(file);

    expect((await backUp(shop, file)).stderr).toMatch(
      /holds 1 media files that DATA_DIR has lost; .* --replace\n$/,
    );
    expect(fs.readFileSync(file).equals(good)).toBe(true);
    expect(fs.readdirSync(shop.storage.folder)).toEqual(['data', 'shop.age']);
  });

  testOnce('gives way to --replace', async () => {
    const { shop, file } = await backedUpBeforeTheLoss();

    expect((await backUp(shop, file, '--replace')).json).toMatchObject({
      files: 1,
      missingFiles: 1,
    });
    expect(fs.readdirSync(shop.storage.folder)).toEqual(['data', 'shop.age']);
  });
});

testOnce("another installation's backup is not replaced", async () => {
  const [shop, other] = [await openShop(), await openShop()];

  expect((await backUp(other, await backupOf(shop))).stderr).toMatch(
    /holds the organization lotus/,
  );
});

testOnce('--verify tells a sound backup from a cut one', async () => {
  const shop = await openShop();
  await shop.chat('telegram');
  const file = await backupOf(shop);
  const elsewhere = await openStorage();
  const verify = () => command(elsewhere, ['backup', '--verify', file, '--json'], { env });

  expect((await verify()).json).toMatchObject({
    organizations: ['lotus'],
    messages: 1,
    missingFiles: 0,
  });
  fs.truncateSync(file, fs.statSync(file).size - 20);
  expect((await verify()).stderr).toMatch(/is damaged or cut short\n$/);
});

testOnce('a restore says when the backup was made, and who can sign in again', async () => {
  const shop = await openShop();
  await command(shop.storage, ['agent', 'disable', 'lotus', shop.mai.email]);
  const { file, madeAt } = (await command(shop.storage, ['backup', 'a.age', '--json'], { env }))
    .json;
  await command(shop.storage, ['agent', 'disable', 'lotus', shop.dara.email]);

  const { stdout } = await command(await openStorage(), ['restore', file], { env });
  expect(stdout).toContain(madeAt.slice(0, 19).replace('T', ' '));
  expect(stdout.match(/\S+@\S+/g)).toEqual([shop.dara.email, shop.somchai.email]);
});
