import { access, statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { databaseFile } from '../../core/dataFolder.js';
import { isDamage, isDiskFull } from '../../core/storageFaults.js';

const FRESH_MS = 500;
const PATIENCE_MS = 5000;
const LEAST_FREE_BYTES = 1024 * 1024;
// About what storing a message writes. Less might fit in the last room of a full disk.
const TRIAL = 'x'.repeat(64 * 1024);

export const holdsNothing = async ({ store }) =>
  (await store.installation().organizations.cursors()).length === 0;

async function folderProblem({ dataDir, databaseUrl, isStandIn }) {
  // SQLite goes on writing to a file that has been removed.
  await access(databaseUrl || isStandIn ? dataDir : databaseFile(dataDir));
  const { blocks, bavail, bsize } = await statfs(dataDir);
  return blocks > 0 && bavail * bsize < LEAST_FREE_BYTES ? 'disk_full' : null;
}

function causeOf(error) {
  if (isDiskFull(error)) return 'disk_full';
  if (isDamage(error)) return 'database_damaged';
  const isRefusal = /^(SQLITE_|25006|42501)/.test(error.code);
  return isRefusal ? 'database_unwritable' : 'database_unreachable';
}

async function findProblem({ store, settings, log }) {
  const inFolder = await folderProblem(settings).catch(() => 'data_folder_missing');
  if (inFolder) return inFolder;
  try {
    await store.installationTransaction(async ({ facts }) => {
      await facts.set('trial', TRIAL);
      await facts.remove('trial');
    });
    return null;
  } catch (err) {
    log.error({ err }, 'the database cannot be written');
    return causeOf(err);
  }
}

/**
 * Returns `check()`, which resolves to the error code of whatever keeps the server from storing a
 * message, or null. Anyone may ask, so callers share one trial write.
 */
export function createHealthCheck(context) {
  let finding = null;
  return function check() {
    finding ??= findProblem(context).finally(() =>
      setTimeout(() => (finding = null), FRESH_MS).unref(),
    );
    return Promise.race([finding, sleep(PATIENCE_MS, 'database_unreachable', { ref: false })]);
  };
}
