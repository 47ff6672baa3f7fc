import { sql } from 'kysely';

const ofNewest = (column) => sql`(
  select ${sql.ref(column)} from messages
  where messages."conversationId" = conversations.id and kind = 'message' and "discardedAt" is null
  order by seq desc limit 1)`;

const chatsCounted = (condition) => sql`(
  select count(*) from conversations as chat
  where chat."orgId" = "inboxCounts"."orgId" and chat.shelf = "inboxCounts".shelf
    and chat.channel = "inboxCounts".channel and ${condition}
    and coalesce(chat."assigneeId", '') = "inboxCounts"."assigneeId"
    and ("inboxCounts"."labelId" = '' or exists (
      select 1 from labelled where labelled.id = chat.id and labelled."labelId" = "inboxCounts"."labelId")))`;

export async function up({ db, table, addColumn, index, column }) {
  await addColumn('conversations', 'lastSenderType', column.optionalText);
  await addColumn('conversations', 'lastSentBy', column.optionalKey);
  // The start of the wait that was found late. A later wait has another start, so it is not.
  await addColumn('conversations', 'lateWaitSince', column.optionalInteger);
  await addColumn('conversations', 'awayRepliedAt', column.counter);
  await db
    .updateTable('conversations')
    .set({
      lastSenderType: ofNewest('senderType'),
      lastSentBy: ofNewest('sentBy'),
    })
    .execute();

  for (const [name, count] of [
    ['conversationsUnread', 'unreadCount'],
    ['conversationsNotSent', 'notSentCount'],
  ]) {
    await index(name, 'conversations', ['orgId', 'lastMessageAt', 'id'], (i) =>
      i.where(sql.ref(count), '>', sql.lit(0)),
    );
  }

  for (const name of ['waiting', 'notSent', 'late']) {
    await addColumn('inboxCounts', name, column.counter);
  }
  await db
    .updateTable('inboxCounts')
    .set({ notSent: chatsCounted(sql`chat."notSentCount" > 0`) })
    .execute();
  await db
    .updateTable('inboxCounts')
    .set({ waiting: chatsCounted(sql`chat."waitingSince" is not null`) })
    .where('shelf', 'in', ['open', 'pending'])
    .execute();

  // A note or an assignment that concerns an agent. Its words stay in the message alone.
  await table(
    'notices',
    {
      messageId: column.ownedBy('messages'),
      agentId: column.ownedBy('agents'),
      orgId: column.ownedBy('organizations'),
      conversationId: column.key,
      seq: column.integer,
      kind: column.text,
      createdAt: column.integer,
      seen: column.counter,
    },
    (notices) => notices.addPrimaryKeyConstraint('noticesByMessage', ['messageId', 'agentId']),
  );
  await index('noticesByAgent', 'notices', ['agentId', 'seen', 'createdAt']);
}
