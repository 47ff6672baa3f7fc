import { DEFAULT_DAILY_CAP } from '../../../rules/alerts.js';

/** The template that carries a WhatsApp number's alerts outside the reply window. */
export default function alertTemplates({ db, orgId }) {
  return {
    async of(accountId) {
      const row = await db
        .selectFrom('alertTemplates')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('accountId', '=', accountId)
        .executeTakeFirst();
      return {
        translations: row ? JSON.parse(row.translations) : [],
        dailyCap: row?.dailyCap ?? DEFAULT_DAILY_CAP,
      };
    },

    save(accountId, { translations, dailyCap }) {
      const row = { translations: JSON.stringify(translations), dailyCap };
      return db
        .insertInto('alertTemplates')
        .values({ ...row, accountId, orgId })
        .onConflict((conflict) => conflict.column('accountId').doUpdateSet(row))
        .execute();
    },
  };
}
