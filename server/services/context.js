import { folderKey, prepareDataFolder } from '../core/dataFolder.js';
import { createLog } from '../core/log.js';
import { createVault } from '../core/vault.js';
import { openDatabase } from '../db/database.js';
import { createStore } from '../repositories/store.js';

/** What every service is handed first. Creates the data folder, key and tables if missing. */
export async function openContext(settings, { clock = () => Date.now() } = {}) {
  const log = createLog(settings.logLevel);
  prepareDataFolder(settings.dataDir);
  const vault = createVault(settings.secretKey ?? folderKey(settings.dataDir));
  const database = await openDatabase(settings, log);

  return {
    settings,
    log,
    vault,
    clock,
    store: createStore({ database, vault, clock }),
    signals: database.signals,
    close: database.close,
  };
}
