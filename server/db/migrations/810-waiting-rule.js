import { sql } from 'kysely';

const AUTOMATIC_WITHIN_MS = 5000;

const messagesOfChat = (eb) =>
  eb.selectFrom('messages').whereRef('messages.conversationId', '=', 'conversations.id');

const answeredSeq = sql`coalesce((
  select max("answersSeq") from messages as answers
  where answers."conversationId" = conversations.id and answers.state != 'failed'), 0)`;

async function markSenders(db) {
  const senderType = sql`case
    when direction = 'in' then 'customer'
    when "sentBy" is not null then 'agent'
    when kind = 'message' then 'outside'
    else 'automatic' end`;
  // What a sender had seen was not kept, so a stored reply answers everything before it.
  const answersSeq = sql`case when direction = 'out' and kind = 'message' then seq - 1 end`;
  await db.updateTable('messages').set({ senderType, answersSeq }).execute();

  const customerLastWroteAt = sql`(
    select max(asked."createdAt") from messages as asked
    where asked."conversationId" = messages."conversationId" and asked.direction = 'in'
      and asked."createdAt" <= messages."createdAt" + ${sql.lit(AUTOMATIC_WITHIN_MS)})`;
  await db
    .updateTable('messages')
    .set({ senderType: 'automatic', answersSeq: null })
    .where('senderType', '=', 'outside')
    .where(
      sql`coalesce(${customerLastWroteAt}, "createdAt") >= "createdAt" - ${sql.lit(AUTOMATIC_WITHIN_MS)}`,
    )
    .execute();
}

/** A greeting used to count as reading. Where nobody has read past one, that is taken back. */
const restoreUnread = (db) =>
  db
    .updateTable('conversations')
    .set((eb) => ({
      readSeq: answeredSeq,
      unreadCount: messagesOfChat(eb)
        .select(eb.fn.countAll().as('count'))
        .where('direction', '=', 'in')
        .where('seq', '>', answeredSeq),
    }))
    .where('waitingSince', 'is not', null)
    .where((eb) =>
      eb.exists(
        messagesOfChat(eb)
          .select('messages.id')
          .whereRef('seq', '=', 'conversations.readSeq')
          .where('kind', '=', 'message')
          .where('senderType', '=', 'automatic'),
      ),
    )
    .execute();

async function recountChats(db) {
  const update = (changes) => db.updateTable('conversations').set(changes).execute();
  await update((eb) => ({
    unansweredSince: messagesOfChat(eb)
      .select(eb.fn.min('createdAt').as('since'))
      .where('direction', '=', 'in')
      .where('seq', '>', answeredSeq),
    notSentCount: messagesOfChat(eb)
      .select(eb.fn.countAll().as('count'))
      .where('failureCode', 'is not', null),
  }));
  const waitingSince = sql`case when shelf in ('open', 'pending') then "unansweredSince" end`;
  await update({
    waitingSince,
    waitRank: sql`coalesce(${waitingSince}, ${sql.lit(Number.MAX_SAFE_INTEGER)} - "lastMessageAt")`,
    // Devices keep the row that they hold unless its version has risen.
    version: sql`version + 1`,
  });
  await restoreUnread(db);
}

async function refreshCopies(db) {
  const waitRank = sql`(select "waitRank" from conversations where conversations.id = labelled.id)`;
  await db.updateTable('labelled').set({ waitRank }).execute();
  const unread = sql`(
    select count(*) from conversations as chat
    where chat."orgId" = "inboxCounts"."orgId" and chat.shelf = "inboxCounts".shelf
      and chat.channel = "inboxCounts".channel and chat."unreadCount" > 0
      and coalesce(chat."assigneeId", '') = "inboxCounts"."assigneeId"
      and ("inboxCounts"."labelId" = '' or exists (
        select 1 from labelled where labelled.id = chat.id and labelled."labelId" = "inboxCounts"."labelId")))`;
  await db
    .updateTable('inboxCounts')
    .set({ unread })
    .where('shelf', 'in', ['open', 'pending'])
    .execute();
}

export async function up({ db, addColumn, index, column }) {
  await addColumn('messages', 'senderType', column.optionalText);
  // History from before the account was connected: it is never unread, waited on or alerted.
  await addColumn('messages', 'imported', column.counter);
  // Of a person's reply: the newest `seq` that they had seen.
  await addColumn('messages', 'answersSeq', column.optionalInteger);
  await addColumn('messages', 'discardedAt', column.optionalInteger);
  // As `waitingSince`, but kept while the chat is closed, snoozed or spam.
  await addColumn('conversations', 'unansweredSince', column.optionalInteger);
  await addColumn('conversations', 'notSentCount', column.counter);
  // The `seq` at which the owner last changed.
  await addColumn('conversations', 'assignedSeq', column.counter);

  await markSenders(db);
  await index('messagesAnswering', 'messages', ['conversationId', 'answersSeq'], (i) =>
    i.where('answersSeq', 'is not', null),
  );
  await recountChats(db);
  await refreshCopies(db);
}
