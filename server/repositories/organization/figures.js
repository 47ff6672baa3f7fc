import { sql } from 'kysely';
import { isSqlite } from '../../db/isSqlite.js';

export const UNCOUNTED = sql`"countedVersion" != conversations.version`;

// SQLite prefers a unique index to one that holds all that is asked for.
const soldChats = (db) =>
  isSqlite(db)
    ? sql`(select * from "chatFigures" indexed by "chatFiguresOfSales")`.as('chatFigures')
    : 'chatFigures';

const replacing = (key, names) => (conflict) =>
  conflict
    .columns(key)
    .doUpdateSet((eb) =>
      Object.fromEntries(names.map((name) => [name, eb.ref(`excluded.${name}`)])),
    );

/** What reports are made from. It is also used on a thread of its own, so it needs only these two. */
export default function figures({ db, orgId }) {
  const days = () =>
    db.selectFrom('dayFigures').select(['day', 'sources', 'packed']).where('orgId', '=', orgId);

  return {
    /** Chats that have changed since they were counted, with the `entries` of that count. */
    uncountedChats: (afterId, limit) =>
      db
        .selectFrom('conversations')
        .leftJoin('chatFigures', 'chatFigures.id', 'conversations.id')
        .select(['conversations.id', 'conversations.channel', 'spam', 'entries'])
        .where('conversations.orgId', '=', orgId)
        .where(UNCOUNTED)
        .where('conversations.id', '>', afterId)
        .orderBy('conversations.id')
        .limit(sql.lit(limit))
        .execute(),

    /** What people wrote in these chats and did not fail, in order, without imported history. */
    messagesIn: (conversationIds) =>
      db
        .selectFrom('messages')
        .select(['conversationId', 'seq', 'direction', 'sentBy', 'answersSeq', 'createdAt'])
        .where('conversationId', 'in', conversationIds)
        .where('kind', '=', 'message')
        .where('senderType', '!=', 'automatic')
        .where('imported', '=', 0)
        .where('state', '!=', 'failed')
        .orderBy('conversationId')
        .orderBy('seq')
        .execute(),

    saveChats: (chats) =>
      db
        .insertInto('chatFigures')
        .values(chats.map((chat) => ({ ...chat, orgId })))
        .onConflict(replacing(['id'], ['startedAt', 'firstAgentId', 'entries']))
        .execute(),

    markCounted: (ids) =>
      db
        .updateTable('conversations')
        .set((eb) => ({ countedVersion: eb.ref('version') }))
        .where('id', 'in', ids)
        .execute(),

    day: (day) => days().where('day', '=', day).executeTakeFirst(),

    daysBetween: (first, last) =>
      days().where('day', '>=', first).where('day', '<=', last).execute(),

    saveDay: (row) =>
      db
        .insertInto('dayFigures')
        .values({ ...row, orgId })
        .onConflict(replacing(['orgId', 'day'], ['sources', 'packed']))
        .execute(),

    /** Active orders, each with what was last counted of its chat. */
    salesBetween: (start, end) =>
      db
        .selectFrom('orders')
        .leftJoin(soldChats(db), 'chatFigures.id', 'orders.conversationId')
        .select(['createdAt', 'createdBy', 'totalCents', 'conversationId'])
        .select(['channel', 'startedAt', 'firstAgentId'])
        .where('orders.orgId', '=', orgId)
        .where('status', '=', 'active')
        .where('createdAt', '>=', start)
        .where('createdAt', '<', end)
        .execute(),
  };
}
