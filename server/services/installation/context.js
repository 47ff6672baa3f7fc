import { prepareDataFolder } from '../../core/dataFolder.js';
import { createLog } from '../../core/log.js';
import { explainStorageFault } from '../../core/storageFaults.js';
import { createVault } from '../../core/vault.js';
import { openDatabase } from '../../db/database.js';
import { createStore } from '../../repositories/store.js';
import { unlock } from './keys.js';

/**
 * What every service is handed first. Creates the data folder, key and tables if missing. With
 * `exclusive`, no server may be running on the same SQLite folder. With `isTarget`, the database
 * is only to be loaded with other data, so no key is made for it or asked of it, and `exclusive`
 * holds for PostgreSQL too.
 */
export async function openContext(
  settings,
  { clock = () => Date.now(), exclusive, isTarget } = {},
) {
  const log = createLog(settings.logLevel);
  prepareDataFolder(settings.dataDir);
  const database = await openDatabase(settings, log).catch((error) => {
    throw explainStorageFault(error, settings);
  });

  try {
    if (exclusive) await database.claim({ isTarget });
    const locked = createStore({ database, clock });
    if (isTarget) return { settings, store: locked, close: database.close };
    const { secretKey, dataKey } = await unlock(locked, settings);
    const vault = createVault(dataKey);
    return {
      settings: { ...settings, secretKey },
      log,
      vault,
      clock,
      store: createStore({ database, vault, clock }),
      signals: database.signals,
      close: database.close,
    };
  } catch (error) {
    await database.close();
    throw explainStorageFault(error, settings);
  }
}
