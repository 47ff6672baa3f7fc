import { shelves } from '../../../rules/conversations.js';
import { isoTime } from '../rows.js';

export default function channelActivity({ db, orgId }) {
  /** A chat's latest message is never older than its customer's, so only the top of a shelf is read. */
  async function latestOn(shelf, account) {
    const chats = db
      .selectFrom('conversations')
      .where('orgId', '=', orgId)
      .where('shelf', '=', shelf)
      .where('channel', '=', account.kind)
      .where('accountId', '=', account.id)
      .where('customerWroteAt', 'is not', null);
    const top = await chats
      .select('customerWroteAt')
      .orderBy('lastMessageAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!top) return 0;
    const { at } = await chats
      .select((eb) => eb.fn.max('customerWroteAt').as('at'))
      .where('lastMessageAt', '>=', top.customerWroteAt)
      .executeTakeFirst();
    return Math.max(at, top.customerWroteAt);
  }

  return {
    /** When a customer last wrote to an account. */
    async lastMessageAt(account) {
      const times = await Promise.all(shelves.map((shelf) => latestOn(shelf, account)));
      return isoTime(Math.max(...times) || null);
    },
  };
}
