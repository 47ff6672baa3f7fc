const MAX_STATEMENTS = 1000;

/** On Node 20 the driver builds a row one property at a time, at several times the cost of this. */
function withQuickRows(statement) {
  let names = [];
  let blank;

  function asRow(values) {
    // A migration can widen a `select *` after it was prepared.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let at = 0; at < names.length; at += 1)
      if (values[at] !== null) row[names[at]] = values[at];
    return row;
  }

  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(asRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield asRow(values);
    },
  };
}

/** The database as Kysely's dialect uses it, but keeping the statements that it prepares. */
export function preparingOnce(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size === MAX_STATEMENTS) statements.clear();
        const statement = database.prepare(text);
        statements.set(text, statement.reader ? withQuickRows(statement) : statement);
      }
      return statements.get(text);
    },
  };
}
