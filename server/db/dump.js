import { Kysely, sql } from 'kysely';
import { SetupError } from '../core/errors.js';
import { appliedMigrations, migrate, tableNames } from './migrate.js';

// With our widest table, this stays under both databases' limits on parameters.
const BATCH_ROWS = 500;

/**
 * Calls `use({migrations, batches})` inside one snapshot, while others go on writing. `batches`
 * yields `{table, rows}` in an order that loads into either database.
 */
export async function dump(kysely, engine, use) {
  const copy = await engine.copy?.();
  if (!copy) return inSnapshot(kysely, engine, use);
  const ofCopy = new Kysely({ dialect: copy.dialect });
  return inSnapshot(ofCopy, engine, use).finally(() => ofCopy.destroy().then(copy.remove));
}

function inSnapshot(kysely, engine, use) {
  async function* batchesIn(db) {
    for (const table of await tableNames(db)) {
      for await (const rows of engine.batchesOf(db, table, BATCH_ROWS)) yield { table, rows };
    }
  }

  return kysely.connection().execute(async (db) => {
    await sql.raw(engine.beginSnapshot).execute(db);
    const batches = batchesIn(db);
    try {
      return await use({ migrations: await appliedMigrations(db), batches });
    } finally {
      await batches.return();
      await sql`rollback`.execute(db);
    }
  });
}

/** Fills an empty database with the tables as they were when dumped, then brings them up to date. */
export async function load(db, engine, { migrations, batches }, finish) {
  if (await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst()) {
    throw new SetupError(
      'The target already holds an organization; use an empty folder or database',
    );
  }
  for (const table of [...(await tableNames(db)).reverse(), 'ownTables', 'migrations']) {
    await db.schema.dropTable(table).execute();
  }

  await migrate(db, engine, migrations);
  const tables = await tableNames(db);
  for await (const { table, rows } of batches) {
    if (!tables.includes(table)) throw new SetupError(`The data holds an unknown table, ${table}`);
    await db.insertInto(table).values(rows).execute();
  }
  await migrate(db, engine);
  return finish(db);
}
