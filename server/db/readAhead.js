import { connectionOf } from './connections.js';
import { storableJson } from './postgres/storable.js';

const MAX_AHEAD = 48;

/**
 * Look-ups that spare PostgreSQL's round trips when they are told what will be asked next.
 * `readMany(json)` gives the rows for a list of look-ups, each with its index as `at`. What was read
 * is dropped at any write but a grouped one; `isCurrent(wanted, row)` tells whether it outlasts those.
 */
export function readingAhead(db, { readOne, readMany, isCurrent }) {
  const connection = connectionOf(db);
  if (!connection?.gather) return { expect() {}, find: readOne };

  const keyOf = (wanted) => wanted && JSON.stringify(Object.values(wanted));
  const rows = new Map();
  let expected = [];
  let keys = [];
  let writeCount;

  async function readFrom(first) {
    const next = expected.slice(first, first + MAX_AHEAD);
    const run = next.includes(null) ? next.slice(0, next.indexOf(null)) : next;
    if (run.length < 2) return;
    const found = await readMany(storableJson(run.map((wanted, at) => ({ ...wanted, at }))));
    const byIndex = new Map(found.map(({ at, ...row }) => [at, row]));
    for (const [at, wanted] of run.entries()) {
      rows.set(keyOf(wanted), byIndex.get(at));
      // What is missing will be added, so a later reading stops there.
      if (!byIndex.has(at)) expected[first + at] = null;
    }
    ({ writeCount } = connection);
  }

  return {
    /** The coming look-ups in order, with null where a write is likely to come between. */
    expect(list) {
      expected = list;
      keys = list.map(keyOf);
    },

    async find(wanted) {
      const key = keyOf(wanted);
      const place = keys.indexOf(key);
      if (place === -1) return readOne(wanted);
      keys[place] = null;

      if (writeCount !== connection.writeCount) rows.clear();
      if (!rows.has(key)) await readFrom(place);
      const row = rows.get(key);
      return rows.delete(key) && isCurrent(wanted, row) ? row : readOne(wanted);
    },
  };
}
