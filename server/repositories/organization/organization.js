export default function organization({ db, orgId }) {
  return {
    get: () =>
      db.selectFrom('organizations').selectAll().where('id', '=', orgId).executeTakeFirst(),

    view: ({ id, code, name, country, timezone, currency }) => ({
      id,
      code,
      name,
      country,
      timezone,
      currency,
    }),
  };
}
