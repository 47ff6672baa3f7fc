export default function signInMisses({ db, now }) {
  const ofAccount = (account) => db.deleteFrom('signInMisses').where('account', '=', account);

  return {
    get: ({ account, source }) =>
      db
        .selectFrom('signInMisses')
        .selectAll()
        .where('account', '=', account)
        .where('source', '=', source)
        .executeTakeFirst(),

    /** Whether any of the account's counters has reached `count`, and last grew after `since`. */
    anyReached: async (account, count, since) =>
      (await db
        .selectFrom('signInMisses')
        .select('source')
        .where('account', '=', account)
        .where('count', '>=', count)
        .where('lastAt', '>', since)
        .executeTakeFirst()) !== undefined,

    set: ({ account, source }, count) =>
      db
        .insertInto('signInMisses')
        .values({ account, source, count, lastAt: now })
        .onConflict((row) => row.columns(['account', 'source']).doUpdateSet({ count, lastAt: now }))
        .execute(),

    clear: ({ account, source }) => ofAccount(account).where('source', '=', source).execute(),
    clearAccount: (account) => ofAccount(account).execute(),
    dropBefore: (time) => db.deleteFrom('signInMisses').where('lastAt', '<', time).execute(),
  };
}
