import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { claimBackup, recordBackupStatus } from './backupStatus.js';
import { holdsNothing } from './health.js';

const HOUR = 3_600_000;
const EVERY_MS = 24 * HOUR;
const AGAIN_MS = HOUR;
const INCOMPLETE = '-incomplete.age';
const COMMAND = fileURLToPath(new URL('../../cli/main.js', import.meta.url));

/** Only this data's own backups are ever removed, so a server that started empty takes none away. */
const prefixOf = ({ vault }) =>
  `team-inbox-${Buffer.from(vault.sign('backups'), 'base64url').toString('hex', 0, 4)}-`;

/** In a process of its own: stretching the passphrase alone would hold up a server for seconds. */
async function runBackup({ dataDir, databaseUrl = '', secretKey, backupPassphrase }, file, signal) {
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: secretKey,
    BACKUP_PASSPHRASE: backupPassphrase,
  };
  const args = [COMMAND, 'backup', file, '--json'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { env, signal }).catch(
    (error) => {
      const said = /^error: (.*)/m.exec(error.stderr)?.[1];
      throw new Error(said ?? `The backup's process ended with ${error.signal ?? error.code}`);
    },
  );
  return JSON.parse(stdout);
}

/** Keeps the newest, and always the one just made and the newest that lacks no file. */
async function removeOld(context, justMade) {
  const { backupDir, backupsKept } = context.settings;
  const own = (await fs.readdir(backupDir)).filter((name) => name.startsWith(prefixOf(context)));
  const older = own
    .filter((name) => name.endsWith('.age') && name !== justMade)
    .sort()
    .reverse();
  const newestFirst = [justMade, ...older];
  const kept = [
    ...newestFirst.slice(0, backupsKept),
    newestFirst.find((name) => !name.endsWith(INCOMPLETE)),
  ];
  for (const name of own.filter((one) => !kept.includes(one))) await fs.rm(join(backupDir, name));
}

async function backUpInto(context, startedAt, signal) {
  const { settings, log } = context;
  if (!settings.backupPassphrase) throw new Error('BACKUP_DIR needs BACKUP_PASSPHRASE too');
  await fs.mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
  const stem = prefixOf(context) + new Date(startedAt).toISOString().replace(/:|\.\d+/g, '');
  const { file, madeAt, missingFiles } = await runBackup(
    settings,
    join(settings.backupDir, `${stem}.age`),
    signal,
  );

  const name = stem + (missingFiles > 0 ? INCOMPLETE : '.age');
  const path = join(settings.backupDir, name);
  await fs.rename(file, path);
  if (missingFiles > 0)
    log.error({ missingFiles }, 'the backup lacks files that DATA_DIR has lost');
  await removeOld(context, name);
  return { madeAt, file: path, bytes: (await fs.stat(path)).size };
}

/** Makes the day's backup if it is due and no other process is at it. */
export async function backUpIfDue(context, signal) {
  if (await holdsNothing(context)) return;
  const startedAt = await claimBackup(context, { forMs: AGAIN_MS, longestMs: EVERY_MS });
  if (!startedAt) return;

  try {
    const lastGood = await backUpInto(context, startedAt, signal);
    await recordBackupStatus(context, {
      lastGood,
      lastFailure: null,
      nextAt: startedAt + EVERY_MS,
    });
    context.log.info({ file: lastGood.file }, 'backed up');
  } catch (err) {
    if (signal.aborted) return recordBackupStatus(context, { nextAt: startedAt });
    context.log.error({ err }, 'the daily backup failed; it is tried again in an hour');
    const lastFailure = { failedAt: new Date(context.clock()).toISOString(), reason: err.message };
    await recordBackupStatus(context, { lastFailure });
  }
}
