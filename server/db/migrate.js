import { SetupError } from '../core/errors.js';
import { importFolder } from '../core/modules.js';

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

function toolsFor(db, types) {
  return {
    db,
    column: columnsFor(types),
    table: (name, columns, refine = (table) => table) =>
      refine(
        Object.entries(columns).reduce(
          (table, [columnName, type]) => table.addColumn(columnName, ...type),
          db.schema.createTable(name),
        ),
      ).execute(),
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
 * Applies the migrations that are missing, all or none. Kysely's own Migrator takes neither a lock
 * nor a transaction on SQLite, where several commands may start at once.
 */
export async function migrate(write, types) {
  const migrations = await importFolder(new URL('./migrations/', import.meta.url));

  await write('migrations', async (db) => {
    const tools = toolsFor(db, types);
    await tools.table('migrations', { name: tools.column.id }, (table) => table.ifNotExists());
    const applied = (await db.selectFrom('migrations').select('name').execute()).map(
      (row) => row.name,
    );
    if (applied.some((name) => !migrations.some(([known]) => known === name))) {
      throw new SetupError(
        'This database was written by a newer release of Team Inbox; upgrade to open it',
      );
    }

    for (const [name, { up }] of migrations) {
      if (applied.includes(name)) continue;
      await up(tools);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
