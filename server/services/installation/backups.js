import fs from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { readArchive, writeArchive } from '../../core/archive.js';
import { writeKey } from '../../core/dataFolder.js';
import { SetupError } from '../../core/errors.js';
import { pathOf } from '../../core/mediaFolder.js';
import { changeSecretKey } from './keys.js';

const FORMAT = 1;
const MEDIA = 'media';

function jsonEntry(name, value) {
  const bytes = Buffer.from(JSON.stringify(value));
  return { name, size: bytes.length, body: [bytes] };
}

async function* mediaEntries(dataDir, folder = join(dataDir, MEDIA)) {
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

export async function requireData({ store, settings }) {
  if ((await store.installation().organizations.cursors()).length > 0) return;
  const place = settings.databaseUrl ? 'The database in DATABASE_URL' : settings.dataDir;
  throw new SetupError(`${place} holds no organization; is that the right place?`);
}

/** Writes the database, the media and the key to one encrypted file, while a server keeps running. */
export async function backUp(context, file, passphrase) {
  const { store, settings } = context;
  await requireData(context);
  const written = { file: resolve(file), rows: 0, files: 0, missingFiles: 0 };
  const isMissing = ({ id, discardAt }) =>
    (discardAt ?? Infinity) > context.clock() && !fs.existsSync(pathOf(settings, id));

  // Media is read after the snapshot is taken, so it holds every file that the snapshot names.
  async function* entries({ migrations, batches }) {
    yield jsonEntry('manifest.json', { format: FORMAT, secretKey: settings.secretKey, migrations });
    for await (const batch of batches) {
      yield jsonEntry(`rows/${written.rows}.json`, batch);
      written.rows += batch.rows.length;
      if (batch.table === 'media') written.missingFiles += batch.rows.filter(isMissing).length;
    }
    for await (const entry of mediaEntries(settings.dataDir)) {
      yield entry;
      written.files += 1;
    }
    // With PostgreSQL the rows are found whatever DATA_DIR says, and the backup would only look whole.
    if (written.files === 0 && written.missingFiles > 0)
      throw new SetupError(
        `This data has media files, but ${settings.dataDir} has none; is DATA_DIR right?`,
      );
  }

  await store.dump((contents) => writeArchive(file, passphrase, entries(contents)));
  return written;
}

async function saveMedia(dataDir, { name, body }) {
  const path = resolve(dataDir, name);
  if (!path.startsWith(join(dataDir, MEDIA, sep)))
    throw new SetupError(`A backup does not hold ${name}`);
  fs.mkdirSync(dirname(path), { recursive: true });
  await pipeline(body, fs.createWriteStream(path, { flush: true }));
}

/**
 * Fills an empty installation from a backup. What happened after the backup is unknown, so every
 * sign-in ends, every device reloads and no pending reply is sent again unasked.
 */
export async function restore(context, file, passphrase) {
  const { store, settings } = context;
  const archive = readArchive(file, passphrase);
  const manifest = await json((await archive.next()).value.body);
  if (manifest.format !== FORMAT) {
    throw new SetupError(
      'This backup was made by a newer release of Team Inbox; upgrade to restore it',
    );
  }
  const restored = { rows: 0, files: 0 };

  async function* batches() {
    for await (const entry of archive) {
      if (entry.name.startsWith('rows/')) {
        const batch = await json(entry.body);
        restored.rows += batch.rows.length;
        yield batch;
      } else {
        await saveMedia(settings.dataDir, entry);
        restored.files += 1;
      }
    }
  }

  await store.load({ migrations: manifest.migrations, batches: batches() }, async (tx) => {
    await tx.restoring.forgetTheRecentPast();
    if (settings.secretKey) await changeSecretKey(tx, manifest.secretKey, settings.secretKey);
    else writeKey(settings.dataDir, manifest.secretKey);
  });
  return restored;
}
