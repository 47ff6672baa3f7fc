import Database from 'better-sqlite3';

const MAX_PASSES = 4;

/** The log starts anew only once all of it is folded, so each pass takes what came during the last. */
export default function fold(file) {
  const database = new Database(file, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    for (let pass = 0; pass < MAX_PASSES; pass += 1) {
      database.pragma('wal_checkpoint(passive)');
      const [{ log, checkpointed }] = database.pragma('wal_checkpoint(noop)');
      if (checkpointed >= log) return;
    }
  } finally {
    database.close();
  }
}
