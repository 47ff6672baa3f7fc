import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Lets those who ask `read(db, values)` the same thing in one turn share one query, and so one
 * result. It starts after the last of them has asked, so that nobody gets an older answer.
 */
export function sharedRead(read) {
  const byDatabase = new WeakMap();

  return (db, values) => {
    const asked = byDatabase.get(db) ?? byDatabase.set(db, new Map()).get(db);
    const key = JSON.stringify(values);
    const start = () => asked.delete(key) && read(db, values);
    return asked.get(key) ?? asked.set(key, nextTurn().then(start)).get(key);
  };
}
