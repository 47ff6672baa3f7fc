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
