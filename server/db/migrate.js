import { SetupError } from '../core/errors.js';
import { importFolder } from '../core/modules.js';

const migrations = new Map(await importFolder(new URL('./migrations/', import.meta.url)));

/** Column shorthands for migrations. Times, money and flags are all integers. */
function columnsFor({ key, integer }) {
  const required = (column) => column.notNull();
  const owned = (table) => (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');
  return {
    id: [key, (column) => column.notNull().primaryKey()],
    key: [key, required],
    optionalKey: [key],
    text: ['text', required],
    optionalText: ['text'],
    integer: [integer, required],
    optionalInteger: [integer],
    counter: [integer, (column) => column.notNull().defaultTo(0)],
    /** The row belongs to a row of `table` and is deleted with it. */
    ownedBy: (table) => [key, owned(table)],
  };
}

const createTable = (db, name, columns) =>
  Object.entries(columns).reduce(
    (table, [columnName, type]) => table.addColumn(columnName, ...type),
    db.schema.createTable(name),
  );

/** Our tables, each after those that it refers to. A database may hold other programs' too. */
export const tableNames = async (db) =>
  (await db.selectFrom('ownTables').select('name').orderBy('position').execute()).map(
    (row) => row.name,
  );

export const appliedMigrations = async (db) =>
  (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);

function toolsFor(db, engine) {
  return {
    db,
    searchIndex: engine.searchIndex,
    column: columnsFor(engine.types),
    async table(name, columns, refine = (table) => table) {
      await refine(createTable(db, name, columns)).execute();
      const position = (await tableNames(db)).length;
      await db.insertInto('ownTables').values({ name, position }).execute();
    },
    addColumn: (table, name, type) =>
      db.schema
        .alterTable(table)
        .addColumn(name, ...type)
        .execute(),
    index: (name, table, columns, refine = (index) => index) =>
      refine(db.schema.createIndex(name).on(table).columns(columns)).execute(),
  };
}

/**
 * Applies the migrations that are missing, or only those named in `upTo`, inside the caller's
 * transaction. Kysely's own Migrator takes neither a lock nor a transaction on SQLite, where several
 * commands may start at once.
 */
export async function migrate(db, engine, upTo) {
  const tools = toolsFor(db, engine);
  const { id, integer } = tools.column;
  await createTable(db, 'migrations', { name: id }).ifNotExists().execute();
  await createTable(db, 'ownTables', { name: id, position: integer }).ifNotExists().execute();

  const applied = await appliedMigrations(db);
  if ((upTo ?? applied).some((name) => !migrations.has(name))) {
    throw new SetupError(
      'This data was written by a newer release of Team Inbox; upgrade to open it',
    );
  }
  const missing = (upTo?.toSorted() ?? [...migrations.keys()]).filter(
    (name) => !applied.includes(name),
  );
  for (const name of missing) {
    await migrations.get(name).up(tools);
    await db.insertInto('migrations').values({ name }).execute();
  }
  if (missing.length > 0) await engine.afterMigrating?.(db);
}
