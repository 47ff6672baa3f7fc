import { sql } from 'kysely';

/** Stored chats start uncounted, so a report reads their messages until a job has counted them. */
export async function up({ table, addColumn, index, column }) {
  const orgId = column.ownedBy('organizations');

  // The `version` at which the chat's figures were last worked out.
  await addColumn('conversations', 'countedVersion', column.counter);
  await index('conversationsUncounted', 'conversations', ['orgId', 'id'], (i) =>
    i.where(sql.ref('countedVersion'), '!=', sql.ref('version')),
  );

  // What each chat has put into `dayFigures`, so that a recount can take it out again.
  await table(
    'chatFigures',
    {
      id: column.ownedBy('conversations'),
      orgId,
      channel: column.text,
      startedAt: column.optionalInteger,
      firstAgentId: column.optionalKey,
      entries: column.text,
    },
    (chats) => chats.addPrimaryKeyConstraint('chatFiguresByChat', ['id']),
  );

  // So that a year's sales are read without touching an order's row.
  const sale = ['createdAt', 'createdBy', 'totalCents', 'conversationId'];
  await index('ordersAsSales', 'orders', ['orgId', 'status', ...sale]);

  // Every new chat and reply of one UTC day, packed, so that a year is 365 rows.
  await table(
    'dayFigures',
    { orgId, day: column.integer, sources: column.text, packed: column.text },
    (days) => days.addPrimaryKeyConstraint('dayFiguresByDay', ['orgId', 'day']),
  );
}
