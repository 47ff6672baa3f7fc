import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

// Under PostgreSQL's cache of 64 subtransactions.
const MOST_PER_COMMIT = 48;

const run = (connection, text) => connection.executeQuery(CompiledQuery.raw(text));

async function attemptAlone(_connection, work) {
  return { value: await work() };
}

async function attemptAmongOthers(connection, work) {
  await run(connection, 'savepoint change');
  try {
    // The commit releases the savepoints, which spares a round trip for each.
    return { value: await work() };
  } catch (error) {
    await run(connection, 'rollback to change');
    return { failed: true, error };
  }
}

/**
 * Returns `write(lock, work)`, which runs `work` in a transaction that holds `lock` and resolves
 * once it is on disk. Writes that arrive together share one commit; each still fails alone.
 * As its last step, `work(db, beforeCommit)` may call `beforeCommit(finish, items)`: then
 * `finish(db, items)` runs once, for the items of all the writes in the commit.
 */
export function createWriter(kysely, engine) {
  const lanes = new Map();

  const commit = (lane, jobs) =>
    kysely.connection().execute(async (connection) => {
      const attempt = jobs.length === 1 ? attemptAlone : attemptAmongOthers;
      try {
        await run(connection, engine.begin(lane));
        const outcomes = [];
        const gathered = new Map();
        const beforeCommit = (finish, items) =>
          gathered.set(finish, (gathered.get(finish) ?? []).concat(items));
        for (const { work } of jobs)
          outcomes.push(await attempt(connection, () => work(connection, beforeCommit)));
        for (const [finish, items] of gathered) await finish(connection, items);
        await run(connection, 'commit');
        return outcomes;
      } catch (error) {
        // The database may have rolled back already; the first error is the one that matters.
        await run(connection, 'rollback').catch(() => {});
        throw error;
      }
    });

  async function drain(lane, queue) {
    while (queue.length > 0) {
      await nextTurn();
      const jobs = queue.splice(0, MOST_PER_COMMIT);
      const outcomes = await commit(lane, jobs).catch((error) =>
        jobs.map(() => ({ failed: true, error })),
      );
      outcomes.forEach(({ failed, value, error }, index) =>
        failed ? jobs[index].reject(error) : jobs[index].resolve(value),
      );
    }
    lanes.delete(lane);
  }

  return (lock, work) =>
    new Promise((resolve, reject) => {
      const lane = engine.laneOf(lock);
      const job = { work, resolve, reject };
      if (lanes.has(lane)) {
        lanes.get(lane).push(job);
      } else {
        lanes.set(lane, [job]);
        drain(lane, lanes.get(lane));
      }
    });
}
