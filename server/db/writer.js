import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { execute, takeConnection } from './connections.js';
import { attemptEach, MAX_PER_COMMIT, undo } from './savepoints.js';

const { raw } = CompiledQuery;
const COMMIT = raw('commit');
const ROLLBACK = raw('rollback');

async function finishAll(db, attempts) {
  const gathered = new Map();
  for (const { finish, items } of attempts.flatMap(({ finishes }) => finishes))
    gathered.set(finish, (gathered.get(finish) ?? []).concat(items));
  const sequels = [];
  for (const [finish, items] of gathered) sequels.push(await finish(db, items));
  return sequels;
}

/** Puts each lock's first write before any lock's second, so that no backlog holds up another's. */
function takeTurns(queue) {
  if (queue.every(({ lock }) => lock === queue[0].lock)) return;
  const counts = new Map();
  for (const job of queue) {
    job.turn = counts.get(job.lock) ?? 0;
    counts.set(job.lock, job.turn + 1);
  }
  queue.sort((one, other) => one.turn - other.turn);
}

/**
 * Returns `write(lock, work)`, which runs `work` in a transaction that holds `lock` and resolves
 * once it is on disk. Writes that arrive together share one commit; each still fails alone.
 * `work(db, beforeCommit)` may call `beforeCommit(finish, items)`: then `finish(db, items)` runs
 * once, for the items of all the writes that are in the commit, and gives a function to call after it.
 */
export function createWriter(kysely, engine) {
  const lanes = new Map();

  const commit = (lane, jobs) =>
    kysely.connection().execute(async (db) => {
      await takeConnection(db);
      try {
        await execute(db, raw(engine.begin(lane)));
        const works = jobs.map(({ work }) => work);
        const attempts = await attemptEach(db, works, engine);
        const sequels = await finishAll(db, attempts);
        await execute(db, COMMIT);
        // The commit stands, whatever becomes of these.
        for (const sequel of sequels) queueMicrotask(sequel);
        if (engine.afterCommit) queueMicrotask(engine.afterCommit);
        return attempts;
      } catch (error) {
        // The database may have rolled back already; the first error is the one that matters.
        await undo(db, ROLLBACK).catch(() => {});
        throw error;
      }
    });

  async function drain(lane, queue) {
    while (queue.length > 0) {
      await nextTurn();
      takeTurns(queue);
      const jobs = queue.slice(0, MAX_PER_COMMIT);
      const outcomes = await commit(lane, jobs).catch((error) =>
        jobs.map(() => ({ failure: { error } })),
      );
      queue.splice(0, outcomes.length);
      outcomes.forEach(({ failure, value }, index) =>
        failure ? jobs[index].reject(failure.error) : jobs[index].resolve(value),
      );
    }
    lanes.delete(lane);
  }

  return (lock, work) =>
    new Promise((resolve, reject) => {
      const lane = engine.laneOf(lock);
      const job = { lock, work, resolve, reject };
      if (lanes.has(lane)) {
        lanes.get(lane).push(job);
      } else {
        lanes.set(lane, [job]);
        drain(lane, lanes.get(lane));
      }
    });
}
