import { firstCompiledOnce } from '../../db/compiledOnce.js';

const byId = firstCompiledOnce((db, { orgId }) =>
  db.selectFrom('organizations').selectAll().where('id', '=', orgId),
);

export default function organization({ db, orgId }) {
  return {
    get: () => byId(db, { orgId }),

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
