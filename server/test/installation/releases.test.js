import fs from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { command, serveProcess } from '../support/command.js';
import { openStorage } from '../support/index.js';
import { readEverything, RELEASES } from '../support/releaseData.js';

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
  expect(await readEverything(server.url)).toMatchObject(JSON.parse(unzip('answers.json')));
  expect((await command(storage, ['channel', 'list', 'demo'])).stdout).toContain('WhatsApp');
});
