import { contains } from '../../db/fragments.js';

/** The steps of erasing a customer that no other repository has. */
export default function erasure({ db, orgId }) {
  const deleting = (table, column, id) =>
    db.deleteFrom(table).where('orgId', '=', orgId).where(column, '=', id).execute();

  return {
    /** Deletes a chat's oldest messages, with whatever they own. Gives the files that they held. */
    async ofMessages(conversationId, limit) {
      const oldest = db
        .selectFrom('messages')
        .select('id')
        .where('conversationId', '=', conversationId)
        .orderBy('seq')
        .limit(limit);
      const files = db
        .selectFrom('messageFiles')
        .select('mediaId')
        .where('messageId', 'in', oldest);
      const mediaIds = (await files.execute()).map(({ mediaId }) => mediaId);
      const gone = await db.deleteFrom('messages').where('id', 'in', oldest).executeTakeFirst();
      return { mediaIds, isDone: gone.numDeletedRows < limit };
    },

    /** Who the platform says the chat is with, and what was still to be fetched about them. */
    async ofIdentities(conversationId) {
      await deleting('identities', 'conversationId', conversationId);
      await deleting('lookups', 'conversationId', conversationId);
    },

    async ofFollowUps(customerId) {
      await deleting('deals', 'customerId', customerId);
      await deleting('tasks', 'customerId', customerId);
    },

    /** Alerts that are still to be sent about a chat or a task. */
    ofAlerts: (id) =>
      db
        .updateTable('alerts')
        .set({ text: null, runAt: null })
        .where('orgId', '=', orgId)
        .where('runAt', 'is not', null)
        .where(contains(db, 'subject', id))
        .execute(),

    /** The ids of the customers who were erased last, and of their chats. */
    async latestIds(limit) {
      const rows = await db
        .selectFrom('customers')
        .leftJoin('conversations', 'conversations.customerId', 'customers.id')
        .select(['customers.id', 'conversations.id as conversationId'])
        .where('customers.orgId', '=', orgId)
        .where('erasedAt', 'is not', null)
        .orderBy('erasedAt', 'desc')
        .limit(limit)
        .execute();
      return [...new Set(rows.flatMap(Object.values).filter(Boolean))];
    },
  };
}
