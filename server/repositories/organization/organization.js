export default function organization({ db, orgId }) {
  return {
    get: () =>
      db.selectFrom('organizations').selectAll().where('id', '=', orgId).executeTakeFirst(),

    update: (changes) =>
      db
        .updateTable('organizations')
        .set(changes)
        .where('id', '=', orgId)
        .returningAll()
        .executeTakeFirst(),

    view: ({ id, code, name, country, timezone, currency, requireTwoStep }) => ({
      id,
      code,
      name,
      country,
      timezone,
      currency,
      requireTwoStep: Boolean(requireTwoStep),
    }),
  };
}
