import { PostgresDialect, PostgresDriver } from 'kysely';

const isRead = ({ query }) => query.kind === 'SelectQueryNode';

/**
 * A connection on which rows can wait, so that many go in one statement. They leave ahead of the
 * first statement that could tell the difference, which also fails if they do.
 */
function gathering(inner) {
  const groups = new Map();
  const isAwaitedBy = ({ sql }) => [...groups.keys()].some(({ table }) => sql.includes(table));

  return {
    inner,
    /** How many statements may have changed data, those of gathered rows aside. */
    writeCount: 0,

    /** `group` is `{table, statementFor(db, rows)}`. */
    gather(db, group, row) {
      if (groups.has(group)) groups.get(group).rows.push(row);
      else groups.set(group, { db, rows: [row] });
    },

    forgetGathered: () => groups.clear(),

    async executeQuery(query) {
      if (!isRead(query)) this.writeCount += 1;
      if (groups.size === 0 || (isRead(query) && !isAwaitedBy(query)))
        return inner.executeQuery(query);

      const ahead = [...groups].map(([{ statementFor }, { db, rows }]) => statementFor(db, rows));
      groups.clear();
      // All in one round trip. After a failure PostgreSQL refuses the rest, and commits nothing.
      return (await Promise.all([...ahead, query].map((one) => inner.executeQuery(one)))).at(-1);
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
