import { CompiledQuery } from 'kysely';
import { connectionOf, execute } from './connections.js';

// Under PostgreSQL's cache of 64 subtransactions.
export const MAX_PER_COMMIT = 48;

const [MAKE, RELEASE, UNDO] = ['savepoint', 'release', 'rollback to'].map((verb) =>
  CompiledQuery.raw(`${verb} attempt`),
);

/** Sends `statement`, which undoes writes, without those that have not left yet. */
export function undo(db, statement) {
  connectionOf(db).forgetGathered?.();
  return execute(db, statement);
}

async function attemptAlone(db, work) {
  const finishes = [];
  const value = await work(db, (finish, items) => finishes.push({ finish, items }));
  return { value, finishes };
}

async function attemptAmongOthers(db, work) {
  await execute(db, MAKE);
  try {
    const attempt = await attemptAlone(db, work);
    await execute(db, RELEASE);
    return attempt;
  } catch (error) {
    await undo(db, UNDO);
    await execute(db, RELEASE);
    return { failure: { error }, finishes: [] };
  }
}

/**
 * Runs each of `works` in turn inside one transaction, so that each fails alone. Gives for each its
 * `failure`, or its `value` and the `finishes` that it asked for. Once the engine's `commitMs` are
 * used up, the rest are left for another commit.
 */
export async function attemptEach(db, works, engine) {
  if (works.length === 1) return [await attemptAlone(db, works[0])];
  const attempts = [];
  const deadline = performance.now() + engine.commitMs;
  do attempts.push(await attemptAmongOthers(db, works[attempts.length]));
  while (attempts.length < works.length && performance.now() < deadline);
  return attempts;
}
