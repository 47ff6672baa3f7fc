import { SqliteAdapter } from 'kysely';

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;
