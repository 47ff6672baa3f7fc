import { firstCompiledOnce } from '../../db/compiledOnce.js';

const byId = firstCompiledOnce((db, { orgId }) =>
  db.selectFrom('organizations').selectAll().where('id', '=', orgId),
);

export default function organization({ db, orgId }) {
  let row;
  const settings = async () => (row ??= await byId(db, { orgId }));

  return {
    get: () => byId(db, { orgId }),

    /** The row, read once however many messages ask. Its running counts may be out of date. */
    settings,

    /** The country that what was typed is read in. Only a number needs it, and it costs a query. */
    countryFor: async (typed) => (/\p{N}/u.test(typed) ? (await settings()).country : undefined),

    update: async (changes) =>
      (row = await db
        .updateTable('organizations')
        .set(changes)
        .where('id', '=', orgId)
        .returningAll()
        .executeTakeFirst()),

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
