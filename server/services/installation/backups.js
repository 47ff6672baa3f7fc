import fs from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { writeArchive } from '../../core/archive.js';
import { SetupError } from '../../core/errors.js';
import { mediaRoot } from '../../core/mediaFolder.js';
import { describeBackup, FORMAT, inspectBackup } from './backupContents.js';
import { recordBackupStatus } from './backupStatus.js';
import { requireFitTarget, requireNoLoss } from './backupTarget.js';
import { holdsNothing } from './health.js';

function jsonEntry(name, value) {
  const bytes = Buffer.from(JSON.stringify(value));
  return { name, size: bytes.length, body: [bytes] };
}

async function* mediaEntries(dataDir, folder = mediaRoot({ dataDir })) {
  if (!fs.existsSync(folder)) return;
  for await (const item of await fs.promises.opendir(folder)) {
    const path = join(folder, item.name);
    if (item.isDirectory()) {
      yield* mediaEntries(dataDir, path);
      continue;
    }
    // The server may be cleaning files away, or still writing one that no row points to yet.
    const file = await fs.promises.open(path).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (!file) continue;
    const { size } = await file.stat();
    const body = size > 0 ? file.createReadStream({ end: size - 1, autoClose: false }) : [];
    yield { name: relative(dataDir, path).split(sep).join('/'), size, body };
    await file.close();
  }
}

export async function requireData(context) {
  if (!(await holdsNothing(context))) return;
  const { settings } = context;
  const place = settings.databaseUrl ? 'The database in DATABASE_URL' : settings.dataDir;
  throw new SetupError(`${place} holds no organization; is that the right place?`);
}

async function addEverything({ store, settings, clock }, add) {
  const written = { rows: 0, files: 0 };
  await store.dump(async ({ migrations, batches }) => {
    const madeAt = new Date(clock()).toISOString();
    await add(
      jsonEntry('manifest.json', {
        format: FORMAT,
        madeAt,
        secretKey: settings.secretKey,
        migrations,
      }),
    );
    for await (const batch of batches) {
      await add(jsonEntry(`rows/${written.rows}.json`, batch));
      written.rows += batch.rows.length;
    }
  });
  // Media is read after the snapshot, so it holds every file that the snapshot names.
  for await (const entry of mediaEntries(settings.dataDir)) {
    await add(entry);
    written.files += 1;
  }
  return written;
}

/**
 * Writes the database, the key and whatever media there is to one encrypted file, while a server
 * keeps running. The file takes its name only once it has been read back whole.
 */
export async function backUp(context, file, passphrase, { replace } = {}) {
  await requireData(context);
  requireFitTarget(context.settings, file);

  const contents = await writeArchive(file, passphrase, {
    fill: (add) => addEverything(context, add),
    async approve(draft, written) {
      const read = await inspectBackup(draft, passphrase);
      if (read.rows !== written.rows || read.files !== written.files)
        throw new SetupError(
          `What was read back differs from what was written; ${file} was not made`,
        );
      if (!replace) await requireNoLoss(file, passphrase, read);
      return read;
    },
  });

  const lastGood = { madeAt: contents.madeAt, file: resolve(file), bytes: fs.statSync(file).size };
  // The data of a full disk must still be saved.
  await recordBackupStatus(context, { lastGood }).catch((err) =>
    context.log.warn({ err }, 'the backup was made, but its time could not be recorded'),
  );
  return describeBackup(lastGood.file, contents);
}
