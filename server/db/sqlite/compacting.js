import fs from 'node:fs';

// Rewriting a file of this size holds up a running server for about half a second.
export const QUICK_BYTES = 64 * 1024 * 1024;
const UNFINISHED = 1;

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
 * of a row that has moved. Whatever cannot be cleared now, such as a large file that `isServed`, is
 * left to `finishScrubbing`.
 */
export function scrub(database, { isServed }, log) {
  const number = (name) => database.pragma(name, { simple: true });
  const bytes = number('page_count') * number('page_size');
  const { bavail, bsize } = fs.statfsSync(database.name);
  const hasRoom = bavail * bsize > 2 * bytes;
  if (!hasRoom) log.warn('the disk is too full to rewrite the database file after an erasure');
  const isPutOff = !hasRoom || (isServed && bytes > QUICK_BYTES);
  if (isPutOff) database.pragma(`user_version = ${UNFINISHED}`);
  else compact(database);
  const [{ busy }] = database.pragma('wal_checkpoint(truncate)');
  if (busy) database.pragma(`user_version = ${UNFINISHED}`);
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
  if (database.pragma('user_version', { simple: true }) !== UNFINISHED) return;
  try {
    scrub(database, { isServed: false }, log);
  } catch (err) {
    log.error({ err }, 'the database file could not be rewritten');
  }
}
