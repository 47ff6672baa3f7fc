import { Kysely } from 'kysely';
import { databaseFile } from '../core/dataFolder.js';
import { dump, load } from './dump.js';
import { migrate } from './migrate.js';
import { createWriter } from './writer.js';

async function openEngine({ databaseUrl, dataDir, isStandIn }, log) {
  if (databaseUrl) return (await import('./postgres/engine.js')).openPostgres(databaseUrl, log);
  const file = isStandIn ? ':memory:' : databaseFile(dataDir);
  return (await import('./sqlite/engine.js')).openSqlite(file, log);
}

/** Opens and migrates the database. Nothing outside this folder knows which kind it is. */
export async function openDatabase(settings, log) {
  const engine = await openEngine(settings, log);
  const kysely = new Kysely({ dialect: engine.dialect });
  const write = createWriter(kysely, engine);

  async function close() {
    await engine.close();
    await kysely.destroy();
  }

  await write('migrations', (db) => migrate(db, engine)).catch(async (error) => {
    await close();
    throw error;
  });
  return {
    kysely,
    write,
    signals: engine.signals,
    searchIndex: engine.searchIndex,
    close,
    dump: (use) => dump(kysely, engine, use),
    load: (contents, finish) => write('migrations', (db) => load(db, engine, contents, finish)),
    scrub: () => kysely.connection().execute(async () => engine.scrub?.()),
    emptyLog: () => kysely.connection().execute(async () => engine.emptyLog?.() ?? true),
    finishScrubbing: () => kysely.connection().execute(async () => engine.finishScrubbing?.()),
    /** Refuses while a server has a database that only one may serve, or that `isTarget` of a load. */
    claim: engine.claim,
  };
}
