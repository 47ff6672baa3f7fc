import { PostgresDialect, PostgresDriver } from 'kysely';

// A row must be there before another refers to it or changes it.
const ADDED_FIRST = ['customers', 'conversations'];
const turnOf = ({ table, isInsert }) =>
  isInsert && ADDED_FIRST.includes(table) ? ADDED_FIRST.indexOf(table) : ADDED_FIRST.length;

const isRead = ({ query }) => query.kind === 'SelectQueryNode';

/**
 * A connection on which rows can wait, so that many go in one statement. They leave ahead of the
 * first statement that could tell the difference, which also fails if they do.
 */
function gathering(inner) {
  const groups = new Map();
  const isAwaitedBy = ({ sql }) => [...groups.keys()].some(({ table }) => sql.includes(table));

  function sendGathered() {
    const inTurn = [...groups].sort(([one], [other]) => turnOf(one) - turnOf(other));
    groups.clear();
    const statements = inTurn.flatMap(([group, { db, rows }]) =>
      group.statementsFor(db, rows).map((statement) => ({ statement, group, rows })),
    );
    return statements.map(async ({ statement, group, rows }) => {
      const answer = await inner.executeQuery(statement);
      group.onAnswer?.(answer.rows, rows);
    });
  }

  return {
    inner,
    /** How many statements may have changed data, those of gathered rows aside. */
    writeCount: 0,

    /** `group` is `{table, isInsert, statementsFor(db, rows), onAnswer(answer, rows)}`. */
    gather(db, group, row) {
      if (groups.has(group)) groups.get(group).rows.push(row);
      else groups.set(group, { db, rows: [row] });
    },

    forgetGathered: () => groups.clear(),

    async executeQuery(query) {
      if (!isRead(query)) this.writeCount += 1;
      if (groups.size === 0 || (isRead(query) && !isAwaitedBy(query)))
        return inner.executeQuery(query);

      // All in one round trip. After a failure PostgreSQL refuses the rest, and commits nothing.
      const answers = await Promise.allSettled([...sendGathered(), inner.executeQuery(query)]);
      const failed = answers.find(({ status }) => status === 'rejected');
      if (failed) throw failed.reason;
      return answers.at(-1).value;
    },
  };
}

class GatheringDriver extends PostgresDriver {
  async acquireConnection() {
    return gathering(await super.acquireConnection());
  }

  releaseConnection({ inner }) {
    return super.releaseConnection(inner);
  }
}

export const gatheringDialect = (config) =>
  Object.assign(new PostgresDialect(config), { createDriver: () => new GatheringDriver(config) });
