// What waits in each queue, and the column that says since when.
const QUEUES = {
  deliveries: 'queuedAt',
  lookups: 'queuedAt',
  alerts: 'createdAt',
};

export default function backlog({ db }) {
  const sizeOf = (table) =>
    db
      .selectFrom(table)
      .select(({ fn }) => [fn.countAll().as('length'), fn.min(QUEUES[table]).as('oldestAt')])
      .where('runAt', 'is not', null)
      .executeTakeFirst();

  return {
    /** `{name, length, oldestAt}` of each queue. */
    queues: () =>
      Promise.all(Object.keys(QUEUES).map(async (name) => ({ name, ...(await sizeOf(name)) }))),

    /** Every account in use, with its organization's code and its problem, if it has one. */
    accounts: () =>
      db
        .selectFrom('channelAccounts')
        .innerJoin('organizations', 'organizations.id', 'channelAccounts.orgId')
        .select(['channelAccounts.id', 'code', 'kind', 'problem'])
        .where('removedAt', 'is', null)
        .execute(),
  };
}
