import { isoTime } from '../rows.js';

export default function channelActivity({ db, orgId }) {
  return {
    /** When a customer last wrote to an account. */
    async lastMessageAt(account) {
      const { at } = await db
        .selectFrom('conversations')
        .select((eb) => eb.fn.max('customerWroteAt').as('at'))
        .where('orgId', '=', orgId)
        .where('accountId', '=', account.id)
        .executeTakeFirst();
      return isoTime(at);
    },
  };
}
