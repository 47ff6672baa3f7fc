const connections = new WeakMap();

/** Takes the connection from under a transaction's `db`, which has it to itself. */
export const takeConnection = (db) =>
  db.getExecutor().provideConnection(async (connection) => {
    connections.set(db, connection);
  });

/** Nothing outside a transaction. */
export const connectionOf = (db) => connections.get(db);

/** Inside a transaction this skips Kysely's queue, which costs more than a short statement. */
export const execute = (db, query) => (connections.get(db) ?? db).executeQuery(query);
