import { execute } from './connections.js';

const MAX_SHAPES = 200;
const MAX_NAMED = 64;

class Slot {
  constructor(name, at) {
    this.name = name;
    this.at = at;
  }

  valueIn(values) {
    return this.at === undefined ? values[this.name] : values[this.name][this.at];
  }
}

const slotsFor = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? value.map((_, at) => new Slot(name, at)) : new Slot(name),
      ]),
  );

function keyOf(values, shape) {
  let key = typeof shape === 'object' ? JSON.stringify(shape) : String(shape);
  for (const name in values) {
    const value = values[name];
    if (value !== undefined) key += Array.isArray(value) ? ` ${name}:${value.length}` : ` ${name}`;
  }
  return key;
}

/** The name under which PostgreSQL keeps each of these statements prepared, by its text. */
export const statementNames = new Map();

/** Gives `compile(db, values, shape)`, for a `build` as `compiledOnce` describes it. */
export function compiler(build) {
  const byDatabase = new WeakMap();
  let named = 0;

  return (db, values, shape) => {
    const { adapter } = db.getExecutor();
    const shapes = byDatabase.get(adapter) ?? byDatabase.set(adapter, new Map()).get(adapter);
    const key = keyOf(values, shape);

    if (!shapes.has(key)) {
      if (shapes.size === MAX_SHAPES) shapes.clear();
      const compiled = build(db, slotsFor(values), shape).compile();
      shapes.set(key, compiled);
      if (!statementNames.has(compiled.sql) && named++ < MAX_NAMED)
        statementNames.set(compiled.sql, `hot${statementNames.size}`);
    }

    const { query, sql, parameters: slotted, queryId } = shapes.get(key);
    const parameters = slotted.map((one) => (one instanceof Slot ? one.valueIn(values) : one));
    return { query, sql, parameters, queryId };
  };
}

/**
 * For queries on a hot path, where building the SQL would cost more than running it. Returns
 * `run(db, values, shape)`, which resolves to the rows. `build(db, slots, shape)` is called once for
 * each set of names in `values` and each `shape`, with a stand-in for every value (a list of them
 * for a list): it must put them into the query as they are, and take nothing from anywhere else.
 */
export function compiledOnce(build) {
  const compile = compiler(build);
  return async (db, values, shape) => (await execute(db, compile(db, values, shape))).rows;
}

/** The same for a query that gives one row or none. */
export function firstCompiledOnce(build) {
  const compile = compiler(build);
  return async (db, values, shape) => (await execute(db, compile(db, values, shape))).rows[0];
}

/** The same for a write that gives nothing. */
export function writeCompiledOnce(build) {
  const compile = compiler(build);
  return (db, values, shape) => execute(db, compile(db, values, shape));
}
