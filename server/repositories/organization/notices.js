import { sql } from 'kysely';
import { needing } from '../needs.js';

const KEPT_MS = 30 * 86_400_000;

const withCustomers = (query, table) =>
  query
    .innerJoin('customers', 'customers.id', `${table}.customerId`)
    .select(['customers.id as customerId', 'customers.name as customerName']);

const OF_MESSAGE = ['messages.id', 'messages.conversationId', 'text', 'sentBy', 'channel'];

/** What concerns one agent in person. Only mentions and hand-overs are stored; the rest follows. */
export default function notices({ db, orgId, now }) {
  const own = (query, agentId) =>
    query.where('notices.orgId', '=', orgId).where('notices.agentId', '=', agentId);
  const openTasks = (agentId) =>
    db
      .selectFrom('tasks')
      .where('tasks.orgId', '=', orgId)
      .where('assigneeId', '=', agentId)
      .where('done', '=', 0);

  return {
    add: (agentId, kind, { id: messageId, conversationId, seq }) =>
      db
        .insertInto('notices')
        .values({ orgId, agentId, kind, messageId, conversationId, seq, createdAt: now })
        .execute(),

    /** Marks an agent's notices as seen: all, or a chat's up to `seq`. Tells whether any were not. */
    async markSeen(agentId, { conversationId, seq } = {}) {
      const { numUpdatedRows } = await own(db.updateTable('notices').set({ seen: 1 }), agentId)
        .where('seen', '=', 0)
        .$if(conversationId !== undefined, (query) =>
          query.where('conversationId', '=', conversationId).where('seq', '<=', seq),
        )
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    forgetOld: (agentId) =>
      own(db.deleteFrom('notices'), agentId)
        .where('seen', '=', 1)
        .where('createdAt', '<', now - KEPT_MS)
        .execute(),

    newest: (agentId, { seen, limit }) =>
      withCustomers(
        own(db.selectFrom('notices'), agentId)
          .innerJoin('messages', 'messages.id', 'notices.messageId')
          .innerJoin('conversations', 'conversations.id', 'notices.conversationId'),
        'conversations',
      )
        .select([...OF_MESSAGE, 'notices.kind', 'notices.seen', 'notices.createdAt as at'])
        .where('seen', '=', Number(seen))
        .orderBy('notices.createdAt', 'desc')
        .limit(limit)
        .execute(),

    failedReplies: (agentId, limit) =>
      withCustomers(db.selectFrom('conversations'), 'conversations')
        .innerJoin('messages', 'messages.conversationId', 'conversations.id')
        .select([...OF_MESSAGE, sql.lit('notSent').as('kind'), 'messages.createdAt as at'])
        .where('conversations.orgId', '=', orgId)
        .where(needing(db, 'notSent'))
        .where('sentBy', '=', agentId)
        .where('state', '=', 'failed')
        .where('discardedAt', 'is', null)
        .orderBy('conversations.lastMessageAt', 'desc')
        .limit(limit)
        .execute(),

    dueTasks: (agentId, limit) =>
      withCustomers(openTasks(agentId), 'tasks')
        .select(['tasks.id', 'title as text', sql.lit('task').as('kind'), 'dueAt as at'])
        .where('dueAt', '<=', now)
        .orderBy('dueAt', 'desc')
        .limit(limit)
        .execute(),

    async nextDueAt(agentId) {
      const { at } = await openTasks(agentId)
        .select(({ fn }) => fn.min('dueAt').as('at'))
        .where('dueAt', '>', now)
        .executeTakeFirst();
      return at;
    },

    /** How many chats of each assignee, under the Inbox's filters, mention `agentId` unseen. */
    mentionsByAssignee: (agentId, { shelves, channel, labelId }) =>
      db
        .selectFrom('conversations')
        .select(({ fn }) => ['assigneeId', fn.countAll().as('mention')])
        .where('orgId', '=', orgId)
        .where(needing(db, 'mention', agentId))
        .where('shelf', 'in', shelves)
        .$if(channel !== undefined, (query) => query.where('channel', '=', channel))
        .$if(labelId !== undefined, (query) =>
          query.where((eb) =>
            eb.exists(
              eb
                .selectFrom('labelled')
                .select('labelled.id')
                .whereRef('labelled.id', '=', 'conversations.id')
                .where('labelId', '=', labelId),
            ),
          ),
        )
        .groupBy('assigneeId')
        .execute(),
  };
}
