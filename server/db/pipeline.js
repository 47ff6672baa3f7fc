const pipelines = new WeakMap();

/**
 * Takes the connection from under a transaction's `db`, since Kysely sends a statement only when
 * the one before it has been answered.
 */
export const openPipeline = (db, { isPipelined }) =>
  db.getExecutor().provideConnection(async (connection) => {
    pipelines.set(db, { connection, isPipelined, unanswered: [] });
  });

export const execute = (db, query) => (pipelines.get(db)?.connection ?? db).executeQuery(query);

/**
 * Runs a statement whose result nobody reads. Where waiting would cost a round trip, it travels
 * with the next statement instead, and only `firstFailure` tells if it fails.
 */
export function send(db, query) {
  const pipeline = pipelines.get(db);
  const answer = execute(db, query);
  if (!pipeline?.isPipelined) return answer;
  answer.catch(() => {});
  pipeline.unanswered.push(answer);
}

/** Of the statements sent since this was last asked: `{error}` of the first that fails, or null. */
export function firstFailure(db) {
  const { unanswered } = pipelines.get(db);
  if (unanswered.length === 0) return null;
  return Promise.all(unanswered.splice(0)).then(
    () => null,
    (error) => ({ error }),
  );
}
