import { CompiledQuery } from 'kysely';
import { execute, firstFailure, send } from './pipeline.js';

// Under PostgreSQL's cache of 64 subtransactions.
export const MAX_PER_COMMIT = 48;

// Each has a name of its own, so that one which could not be made never leads back to another's.
const SAVEPOINTS = Array.from({ length: MAX_PER_COMMIT }, (_, at) => ({
  make: CompiledQuery.raw(`savepoint change${at}`),
  release: CompiledQuery.raw(`release change${at}`),
  undo: CompiledQuery.raw(`rollback to change${at}`),
}));

/** Runs `work` to its end, but does not wait for the answers to the last writes that it sent. */
async function start(db, work, savepoint, { isPipelined }) {
  const attempt = { savepoint, finishes: [], value: undefined, failure: null, lateFailure: null };
  try {
    if (savepoint) await send(db, savepoint.make);
    attempt.value = await work(db, (finish, items) => attempt.finishes.push({ finish, items }));
    // Where nothing can fail later, the savepoint would only slow the writes that follow.
    if (savepoint && !isPipelined) await execute(db, savepoint.release);
  } catch (error) {
    attempt.failure = { error };
  }
  attempt.lateFailure = firstFailure(db);
  return attempt;
}

/** Waits for an attempt's answers, and tells whether it stands. If not, it is undone. */
async function conclude(db, attempt) {
  attempt.failure = (await attempt.lateFailure) ?? attempt.failure;
  if (!attempt.failure) return true;
  if (!attempt.savepoint) throw attempt.failure.error;
  await execute(db, attempt.savepoint.undo);
  return false;
}

/**
 * Runs each of `works` in turn inside one transaction, so that each fails alone. Gives for each its
 * `failure`, or its `value` and the `finishes` that it asked for. Once the engine's `commitMs` are
 * used up, the rest are left for another commit.
 */
export async function attemptEach(db, works, engine) {
  const attempts = [];
  const deadline = performance.now() + engine.commitMs;
  let unconcluded = null;
  for (const work of works) {
    if (attempts.length > 0 && performance.now() > deadline) break;
    const savepoint = works.length > 1 ? SAVEPOINTS[attempts.length] : null;
    // Its first read travels with the last writes of the one before, and fails if one of them does.
    let attempt = await start(db, work, savepoint, engine);
    if (unconcluded && !(await conclude(db, unconcluded)))
      attempt = await start(db, work, savepoint, engine);

    if (attempt.failure) await conclude(db, attempt);
    unconcluded = attempt.failure ? null : attempt;
    attempts.push(attempt);
  }
  if (unconcluded) await conclude(db, unconcluded);
  return attempts;
}
