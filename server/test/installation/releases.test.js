import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { command, serveProcess } from '../support/command.js';
import { openStorage } from '../support/index.js';
import { readEverything, RELEASES } from '../support/releaseData.js';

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

test.each(fs.readdirSync(RELEASES))('the data of release %s opens whole', async (release) => {
  const storage = await openStorage();
  const inFolder = (name) => join(storage.env.DATA_DIR, name);
  const unzip = (name) => gunzipSync(fs.readFileSync(inFolder(`${name}.gz`)));
  fs.cpSync(new URL(release, RELEASES), storage.env.DATA_DIR, { recursive: true });
  fs.writeFileSync(inFolder('team-inbox.sqlite'), unzip('team-inbox.sqlite'));
  if (storage.env.DATABASE_URL)
    expect((await command(storage, ['move-to-postgres'])).stderr).toBe('');

  const server = await serveProcess(storage);
  onTestFinished(() => server.stop());
  const answers = await readEverything(server.url);
  expect(answers).toMatchObject(upgraded(release, JSON.parse(unzip('answers.json'))));
  const orders = answers.orders.items.toReversed();
  expect(orders.map(({ number }) => number)).toEqual(orders.map((_, at) => at + 1));
  expect(answers.soldItems.items).toContainEqual({ name: 'Blue kettle', unitPrice: '34.00' });
  expect((await command(storage, ['channel', 'list', 'demo'])).stdout).toContain('WhatsApp');
});
