import { basename } from 'node:path';
import { json } from 'node:stream/consumers';
import { readArchive } from '../../core/archive.js';
import { SetupError } from '../../core/errors.js';
import { openDataKey } from './keys.js';

export const FORMAT = 1;

/** Gives the `manifest` and the `entries` that follow it. */
export async function openBackup(file, passphrase) {
  const entries = readArchive(file, passphrase);
  const { value: first } = await entries.next();
  if (first?.name !== 'manifest.json')
    throw new SetupError(`${file} is not a backup of Team Inbox`);
  // Release 1.0.0 gave the time only to the archive's entries.
  const manifest = { madeAt: first.time.toISOString(), ...(await json(first.body)) };
  if (manifest.format !== FORMAT) {
    throw new SetupError(
      'This backup was made by a newer release of Team Inbox; upgrade to open it',
    );
  }
  return { manifest, entries };
}

/**
 * Reads a backup to its last byte, and tells what it holds. `lacking` are the ids of the files that
 * its rows name and it does not hold, and `holds` those of the `sought` ids that it does.
 */
export async function inspectBackup(file, passphrase, sought = new Set()) {
  const { manifest, entries } = await openBackup(file, passphrase);
  const counts = { rows: 0, messages: 0, files: 0 };
  const [organizations, lacking, holds] = [[], new Set(), new Set()];
  const madeAt = Date.parse(manifest.madeAt);
  let sealedKey;

  const readers = {
    organizations: ({ id, code }) => organizations.push({ id, code }),
    messages: () => (counts.messages += 1),
    media: ({ id, discardAt }) => (discardAt === null || discardAt > madeAt) && lacking.add(id),
    facts: ({ name, value }) => name === 'dataKey' && (sealedKey = value),
  };

  for await (const { name, body } of entries) {
    if (name.startsWith('rows/')) {
      const { table, rows } = await json(body);
      counts.rows += rows.length;
      if (readers[table]) rows.forEach(readers[table]);
    } else {
      for await (const chunk of body) void chunk;
      counts.files += 1;
      const id = basename(name);
      lacking.delete(id);
      if (sought.has(id)) holds.add(id);
    }
  }
  openDataKey(sealedKey, manifest.secretKey, `The key in ${file}`);
  return { madeAt: manifest.madeAt, ...counts, organizations, lacking, holds };
}

/** What an operator is told of an inspected backup. */
export const describeBackup = (
  file,
  { madeAt, rows, messages, files, organizations, lacking },
) => ({
  file,
  madeAt,
  organizations: organizations.map(({ code }) => code),
  rows,
  messages,
  files,
  missingFiles: lacking.size,
});

export const verifyBackup = async (file, passphrase) =>
  describeBackup(file, await inspectBackup(file, passphrase));
