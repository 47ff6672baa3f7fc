import { describe, expect, onTestFinished, test } from 'vitest';
import { command, serveProcess } from '../support/command.js';
import { openStorage } from '../support/index.js';
import {
  BACKUP_PASSPHRASE,
  signInLead,
  readEverything,
  keptFile,
  keptJson,
  keptReleases,
  unpackData,
} from '../support/releaseData.js';

/** Release 1.0.0 counted a wait from when the webhook came, and not from the platform's time. */
function upgraded(release, answers) {
  if (release !== '1.0.0') return answers;
  for (const row of answers.conversations.items) {
    const said = answers.messages.filter(
      (one) => one.conversationId === row.id && one.kind === 'message',
    );
    const answered = said.findLastIndex((one) => one.state === 'sent');
    row.waitingSince &&= said[answered + 1].createdAt;
    row.notSentCount = said.filter((one) => one.state === 'failed').length;
    row.version += 1;
  }
  return answers;
}

async function expectWhole(storage, release) {
  const server = await serveProcess(storage);
  onTestFinished(() => server.stop());
  const answers = await readEverything(server.url);
  expect(answers).toMatchObject(upgraded(release, keptJson(release, 'answers')));
  const orders = answers.orders.items.toReversed();
  const active = orders.filter(({ status }) => status === 'active');
  expect(orders.map(({ number }) => number)).toEqual(orders.map((_, at) => at + 1));
  expect(answers.orderSums.active.count).toBe(active.length);
  expect(answers.soldItems.items).toContainEqual({ name: 'Blue kettle', unitPrice: '34.00' });
  expect((await command(storage, ['channel', 'list', 'demo'])).stdout).toContain('WhatsApp');

  const lead = await signInLead(server.url);
  const { team } = (await lead.get('/reports?from=2026-01-01&to=2035-01-01')).body;
  expect(team).toMatchObject({
    newChats: answers.conversations.items.length,
    orders: active.length,
  });
  expect(team.answers).toBeGreaterThanOrEqual(10);
}

describe.each(keptReleases())('release %s', (release) => {
  test('its data opens whole', async () => {
    const storage = await openStorage();
    const { DATA_DIR, DATABASE_URL } = storage.env;
    unpackData(release, DATA_DIR);
    if (DATABASE_URL) expect((await command(storage, ['move-to-postgres'])).stderr).toBe('');

    await expectWhole(storage, release);
  });

  test('its backup verifies, and restores whole', async () => {
    const storage = await openStorage();
    const run = (...args) =>
      command(storage, [...args, keptFile(release, 'backup.age'), '--json'], {
        env: { BACKUP_PASSPHRASE },
      });

    const { json: held } = await run('backup', '--verify');
    expect(held).toMatchObject({ organizations: ['demo'], missingFiles: 0 });
    expect((await run('restore')).json).toMatchObject({ rows: held.rows, files: held.files });
    await expectWhole(storage, release);
  });
});
