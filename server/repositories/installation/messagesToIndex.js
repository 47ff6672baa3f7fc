const STORED_BEFORE = 'messagesToIndexBefore';
const AFTER_EVERY_ID = '~';
const DONE = '';

export default function messagesToIndex(scope) {
  const { db } = scope;

  return {
    /** Among the next `limit` messages that wait for the index: who has most, and how many all have. */
    async longestQueue(limit) {
      const counts = await db
        .selectFrom(db.selectFrom('messagesToIndex').select('orgId').limit(limit).as('next'))
        .select(({ fn }) => ['orgId', fn.countAll().as('length')])
        .groupBy('orgId')
        .orderBy('length', 'desc')
        .execute();
      const total = counts.reduce((sum, { length }) => sum + length, 0);
      return { length: 0, ...counts[0], total };
    },

    hasHistoryLeft: async () => (await scope.facts.get(STORED_BEFORE)) !== DONE,

    /** Lists the next of the messages that were stored before there was an index, newest first. */
    async addHistory(limit) {
      const before = (await scope.facts.get(STORED_BEFORE)) ?? AFTER_EVERY_ID;
      const rows = await db
        .selectFrom('messages')
        .select(['id', 'orgId'])
        .where('id', '<', before)
        .orderBy('id', 'desc')
        .limit(limit)
        .execute();
      if (rows.length > 0) {
        await db
          .insertInto('messagesToIndex')
          .values(rows)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }
      await scope.facts.set(STORED_BEFORE, rows.length < limit ? DONE : rows.at(-1).id);
    },
  };
}
