// Keeps the demo's data as this release stores, backs up, reads and caches it, for later ones to open.
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { readSettings } from '../server/core/settings.js';
import { openContext } from '../server/services/installation/context.js';
import { command, serveProcess } from '../server/test/support/command.js';
import {
  BACKUP_PASSPHRASE,
  LEAD,
  readEverything,
  RELEASES,
  signInLead,
} from '../server/test/support/releaseData.js';
import { emptyStorage } from '../server/test/support/storage.js';
import { put } from '../server/test/support/teamwork.js';
import { until } from '../server/test/support/waiting.js';
import { deviceData } from './device-data.js';

const { version } = JSON.parse(fs.readFileSync(new URL('../package.json', import.meta.url)));
const target = fileURLToPath(new URL(version, RELEASES));
const storage = await emptyStorage(null);
const data = join(storage.folder, 'demo-data');

const demo = await serveProcess(storage, { args: ['--demo'] });
const reset = ['agent', 'reset-password', 'demo', LEAD.email, '--demo', '--password-stdin'];
await command(storage, reset, { input: LEAD.password });
// No chat may turn late between now and the day that this data is opened.
await put(await signInLead(demo.url), '/inbox-settings', { answerWithinMinutes: null });
await until(
  async () => !/"(copying|sending)"/.test(JSON.stringify(await readEverything(demo.url))),
);
await demo.stop();

// The simulator is gone, and its port may be anybody's by the time this data is opened.
const context = await openContext(readSettings({ DATA_DIR: data }));
const { id } = await context.store.installation().organizations.byCode('demo');
await context.store.transaction(id, async ({ channelAccounts }) => {
  for (const { id: accountId, settings } of await channelAccounts.list()) {
    await channelAccounts.update(accountId, {
      settings: { ...settings, apiBase: 'http://127.0.0.1:1' },
    });
  }
});
await context.close();

const server = await serveProcess(storage, { env: { DATA_DIR: data } });
const answers = await readEverything(server.url);
await server.stop();

fs.rmSync(target, { recursive: true, force: true });
for (const name of ['secret.key', 'media'])
  fs.cpSync(join(data, name), join(target, name), { recursive: true });
fs.writeFileSync(
  join(target, 'team-inbox.sqlite.gz'),
  gzipSync(fs.readFileSync(join(data, 'team-inbox.sqlite'))),
);
fs.writeFileSync(join(target, 'answers.json.gz'), gzipSync(JSON.stringify(answers)));
const { code, stderr } = await command(storage, ['backup', join(target, 'backup.age')], {
  env: { DATA_DIR: data, BACKUP_PASSPHRASE },
});
if (code !== 0) throw new Error(stderr);

const device = await deviceData(await serveProcess(storage, { env: { DATA_DIR: data } }), answers);
fs.writeFileSync(join(target, 'device.json.gz'), gzipSync(JSON.stringify(device)));
await storage.remove();
