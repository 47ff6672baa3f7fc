import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { preparingOnce } from './statements.js';

// A copy made in steps starts again at every write of another process.
const ALL_PAGES = 2 ** 31 - 1;

/**
 * A copy of the database in `folder`, as `{dialect, remove}`, or null where it would crowd the disk.
 * The log cannot be folded into the file while anyone reads, so a long read is made of a copy.
 */
export async function copyOf(database, folder) {
  const { bavail, bsize } = fs.statfsSync(database.name);
  const number = (name) => database.pragma(name, { simple: true });
  if (bavail * bsize < 2 * number('page_count') * number('page_size')) return null;

  const file = join(folder, `${randomUUID()}.sqlite`);
  const remove = () => fs.rmSync(file, { force: true });
  try {
    fs.mkdirSync(folder, { recursive: true });
    await database.backup(file, { progress: () => ALL_PAGES });
    const copy = new Database(file);
    copy.pragma('journal_mode = memory');
    // It stays readable while it is open, and no crash can leave it behind.
    if (process.platform !== 'win32') remove();
    return { dialect: new SqliteDialect({ database: preparingOnce(copy) }), remove };
  } catch {
    remove();
    return null;
  }
}
