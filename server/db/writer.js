import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { answered, execute, openPipeline, send } from './pipeline.js';

// Under PostgreSQL's cache of 64 subtransactions.
const MOST_PER_COMMIT = 48;

const { raw } = CompiledQuery;

// Each has a name of its own, so that one which could not be made never leads back to another's.
const SAVEPOINTS = Array.from({ length: MOST_PER_COMMIT }, (_, at) => ({
  make: raw(`savepoint change${at}`),
  release: raw(`release change${at}`),
  undo: raw(`rollback to change${at}`),
}));

async function attemptAlone(db, work) {
  return { value: await answered(db, work) };
}

async function attemptAmongOthers(db, work, savepoint, { releasesSavepoints }) {
  try {
    await send(db, savepoint.make);
    const value = await answered(db, work);
    if (releasesSavepoints) await execute(db, savepoint.release);
    return { value };
  } catch (error) {
    await execute(db, savepoint.undo);
    return { failed: true, error };
  }
}

async function attemptAll(db, jobs, engine) {
  const attempt = jobs.length === 1 ? attemptAlone : attemptAmongOthers;
  const outcomes = [];
  const gathered = new Map();
  for (const [at, { work }] of jobs.entries()) {
    const own = [];
    const beforeCommit = (finish, items) => own.push({ finish, items });
    const outcome = await attempt(db, () => work(db, beforeCommit), SAVEPOINTS[at], engine);
    outcomes.push(outcome);
    for (const { finish, items } of outcome.failed ? [] : own)
      gathered.set(finish, (gathered.get(finish) ?? []).concat(items));
  }
  for (const [finish, items] of gathered) await finish(db, items);
  return outcomes;
}

/**
 * Returns `write(lock, work)`, which runs `work` in a transaction that holds `lock` and resolves
 * once it is on disk. Writes that arrive together share one commit; each still fails alone.
 * `work(db, beforeCommit)` may call `beforeCommit(finish, items)`: then `finish(db, items)` runs
 * once, for the items of all the writes that are in the commit.
 */
export function createWriter(kysely, engine) {
  const lanes = new Map();

  const commit = (lane, jobs) =>
    kysely.connection().execute(async (db) => {
      await openPipeline(db, engine);
      try {
        await execute(db, raw(engine.begin(lane)));
        return await answered(db, async () => {
          const outcomes = await attemptAll(db, jobs, engine);
          await execute(db, raw('commit'));
          return outcomes;
        });
      } catch (error) {
        // The database may have rolled back already; the first error is the one that matters.
        await execute(db, raw('rollback')).catch(() => {});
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
