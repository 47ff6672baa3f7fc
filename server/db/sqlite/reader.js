import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { preparingOnce } from './statements.js';

export const openSqliteReader = (file) => ({
  dialect: new SqliteDialect({ database: preparingOnce(new Database(file, { readonly: true })) }),
  beginSnapshot: 'begin',
});
