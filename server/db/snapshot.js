import { Kysely, sql } from 'kysely';
import { databaseFile } from '../core/dataFolder.js';

async function openReader({ databaseUrl, dataDir }) {
  // A connection that drops fails its query, which is all that the caller needs to hear.
  const log = { error() {}, warn() {}, debug() {} };
  if (databaseUrl) return (await import('./postgres/engine.js')).openPostgres(databaseUrl, log);
  return (await import('./sqlite/reader.js')).openSqliteReader(databaseFile(dataDir));
}

/** Calls `use(db)` on a connection of its own, which sees the data as it stood at one moment. */
export async function inSnapshot(settings, use) {
  const engine = await openReader(settings);
  const kysely = new Kysely({ dialect: engine.dialect });
  try {
    return await kysely.connection().execute(async (db) => {
      await sql.raw(engine.beginSnapshot).execute(db);
      return use(db);
    });
  } finally {
    await kysely.destroy();
  }
}
