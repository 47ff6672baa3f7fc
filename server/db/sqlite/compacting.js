// Rewriting a file of this size holds up a running server for about a quarter of a second.
const QUICK_BYTES = 32 * 1024 * 1024;

/** Rewrites the file, which leaves nothing in it but what is still stored. */
function compact(database) {
  // Cleared first, so that an attempt that kills the process is not made at every start.
  database.pragma('user_version = 0');
  // The new copy is as large as the data.
  database.pragma('temp_store = FILE');
  try {
    // A search index only marks what is deleted, until it is merged.
    const indexes = "select name from sqlite_schema where sql like 'create virtual table % fts5%'";
    for (const name of database.prepare(indexes).pluck().all())
      database.exec(`insert into "${name}" ("${name}") values ('optimize')`);
    database.exec('vacuum');
  } finally {
    database.pragma('temp_store = MEMORY');
  }
}

/**
 * Deleted rows are overwritten at once, but the log still holds them, and a page can hold an old copy
 * of a row that has moved. A large file that `isServed` is rewritten at the server's next start.
 */
export function scrub(database, { isServed }) {
  const number = (name) => database.pragma(name, { simple: true });
  if (isServed && number('page_count') * number('page_size') > QUICK_BYTES)
    database.pragma('user_version = 1');
  else compact(database);
  database.pragma('wal_checkpoint(truncate)');
}

/** Empties the log, with the deleted rows that it holds. False if another process is in the way. */
export function emptyLog(database) {
  const patience = database.pragma('busy_timeout', { simple: true });
  // Waiting for a long read to end would hold up the whole server.
  database.pragma('busy_timeout = 0');
  try {
    return database.pragma('wal_checkpoint(truncate)', { simple: true }) === 0;
  } finally {
    database.pragma(`busy_timeout = ${patience}`);
  }
}

export function finishScrubbing(database, log) {
  if (database.pragma('user_version', { simple: true }) === 0) return;
  try {
    scrub(database, { isServed: false });
  } catch (err) {
    log.error({ err }, 'the database file could not be rewritten');
  }
}
