import { databaseFile } from './dataFolder.js';
import { SetupError } from './errors.js';

// The system's, SQLite's and PostgreSQL's names for it.
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

export const isDiskFull = ({ code }) => NO_ROOM.includes(code);

export const isDamage = ({ code }) => /^SQLITE_(CORRUPT|NOTADB)/.test(code);

/** An error of the storage in words that say what to do; any other as it is. */
export function explainStorageFault(error, { dataDir }) {
  if (isDiskFull(error)) return new SetupError(`The disk is full (${error.message})`);
  if (!isDamage(error)) return error;
  return new SetupError(
    `${databaseFile(dataDir)} is damaged (${error.message}); move the data folder aside and restore a backup`,
  );
}
