import fs from 'node:fs';
import { dirname, resolve, sep } from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { writeKey } from '../../core/dataFolder.js';
import { SetupError } from '../../core/errors.js';
import { mediaRoot } from '../../core/mediaFolder.js';
import { openBackup } from './backupContents.js';
import { changeSecretKey } from './keys.js';

async function saveMedia(settings, { name, body }) {
  const path = resolve(settings.dataDir, name);
  if (!path.startsWith(mediaRoot(settings) + sep))
    throw new SetupError(`A backup does not hold ${name}`);
  fs.mkdirSync(dirname(path), { recursive: true });
  await pipeline(body, fs.createWriteStream(path, { flush: true }));
}

/**
 * Fills an empty installation from a backup. What happened after the backup is unknown, so every
 * sign-in ends, every device reloads and no pending reply is sent again unasked. `canSignIn` lists
 * who was not disabled at that time.
 */
export async function restore({ store, settings }, file, passphrase) {
  const { manifest, entries } = await openBackup(file, passphrase);
  const restored = { madeAt: manifest.madeAt, rows: 0, files: 0 };

  async function* batches() {
    for await (const entry of entries) {
      if (entry.name.startsWith('rows/')) {
        const batch = await json(entry.body);
        restored.rows += batch.rows.length;
        yield batch;
      } else {
        await saveMedia(settings, entry);
        restored.files += 1;
      }
    }
  }

  return store.load({ migrations: manifest.migrations, batches: batches() }, async (tx) => {
    await tx.restoring.forgetTheRecentPast();
    if (settings.secretKey) await changeSecretKey(tx, manifest.secretKey, settings.secretKey);
    else writeKey(settings.dataDir, manifest.secretKey);
    return { ...restored, canSignIn: await tx.restoring.activeAgents() };
  });
}
