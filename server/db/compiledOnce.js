const MOST_SHAPES = 200;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/** The name under which PostgreSQL keeps each of these statements prepared, by its text. */
export const statementNames = new Map();

/**
 * For queries on a hot path, where building the SQL would cost more than running it. Returns
 * `run(db, values, shape)`, which resolves to the rows. `build(db, slots, shape)` is called once for
 * each set of names in `values` and each `shape`, with a stand-in for every value: it must put them
 * into the query as they are, and take nothing from anywhere else.
 */
export function compiledOnce(build) {
  const byDatabase = new WeakMap();

  return async (db, values, shape) => {
    const { adapter } = db.getExecutor();
    const shapes = byDatabase.get(adapter) ?? byDatabase.set(adapter, new Map()).get(adapter);
    let key = typeof shape === 'object' ? JSON.stringify(shape) : String(shape);
    for (const name in values) if (values[name] !== undefined) key += ` ${name}`;

    if (!shapes.has(key)) {
      if (shapes.size === MOST_SHAPES) shapes.clear();
      const names = Object.keys(values).filter((name) => values[name] !== undefined);
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      const compiled = build(db, slots, shape).compile();
      shapes.set(key, compiled);
      if (statementNames.size < MOST_SHAPES && !statementNames.has(compiled.sql)) {
        statementNames.set(compiled.sql, `hot${statementNames.size}`);
      }
    }

    const { query, sql, parameters: slotted, queryId } = shapes.get(key);
    const parameters = slotted.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery({ query, sql, parameters, queryId })).rows;
  };
}

/** The same for a query that gives one row or none. */
export function firstCompiledOnce(build) {
  const run = compiledOnce(build);
  return async (db, values, shape) => (await run(db, values, shape))[0];
}
