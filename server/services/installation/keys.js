import { randomBytes } from 'node:crypto';
import { keyFile, readKey, writeKey } from '../../core/dataFolder.js';
import { SetupError } from '../../core/errors.js';
import { createVault } from '../../core/vault.js';

// Stored secrets are sealed with a data key, which is itself stored sealed with the secret key.
// So a wrong key shows at once, and data can move under another key without being rewritten.

const newKey = () => randomBytes(32).toString('hex');

export function openDataKey(sealed, secretKey, source) {
  try {
    return createVault(secretKey).open(sealed);
  } catch {
    throw new SetupError(`${source} is not the key that this data was stored with`);
  }
}

/** Returns `{secretKey, dataKey}`. A key is made only for a database that never had one. */
export function unlock(store, settings) {
  const source = settings.secretKey ? 'SECRET_KEY' : keyFile(settings.dataDir);

  return store.installationTransaction(async ({ facts }) => {
    if (await facts.get('movedToPostgres')) {
      throw new SetupError('This data has moved to PostgreSQL; set DATABASE_URL and SECRET_KEY');
    }
    const sealed = await facts.get('dataKey');
    const given = settings.secretKey ?? readKey(settings.dataDir);
    if (sealed && !given) {
      throw new SetupError(
        `The key to this data is missing; put back ${source}, or set SECRET_KEY`,
      );
    }
    if (sealed) return { secretKey: given, dataKey: openDataKey(sealed, given, source) };

    const keys = { secretKey: given ?? newKey(), dataKey: newKey() };
    if (!given) writeKey(settings.dataDir, keys.secretKey);
    await facts.set('dataKey', createVault(keys.secretKey).seal(keys.dataKey));
    return keys;
  });
}

/** Puts data that came from elsewhere, under `oldKey`, under `secretKey`. */
export async function changeSecretKey({ facts }, oldKey, secretKey) {
  const dataKey = openDataKey(await facts.get('dataKey'), oldKey, "The data's own key");
  await facts.set('dataKey', createVault(secretKey).seal(dataKey));
}
