import { sql } from 'kysely';
import { blankAll, withoutMessage } from '../../core/redaction.js';
import { redactStored } from '../storedEvents.js';

// Release 1.0.0 wrote each kind's fields in one order, and every id has 36 characters.
const ID = 'x'.repeat(36);
const BEFORE_SUBJECT = [
  [['conversation.updated', 'customer.updated'], '{"id":"'],
  [['message.new', 'message.state'], `{"id":"${ID}","conversationId":"`],
  [
    ['deal.updated', 'task.updated', 'order.updated'],
    `{"id":"${ID}","orgId":"${ID}","customerId":"`,
  ],
];

async function redactWhatWasDeleted(db) {
  const messages = await db
    .selectFrom('messages')
    .select(['orgId', 'conversationId', 'id', 'seq', 'text', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .execute();
  for (const { orgId, conversationId: subjectId, ...message } of messages) {
    const deletedAt = new Date(message.deletedAt).toISOString();
    await redactStored(db, { orgId, subjectId, redact: withoutMessage({ ...message, deletedAt }) });
  }

  const customers = await db
    .selectFrom('events')
    .select(['orgId', 'subjectId'])
    .distinct()
    .where('type', 'in', ['customer.updated', 'deal.updated', 'task.updated'])
    .where('subjectId', 'not in', db.selectFrom('customers').select('id'))
    .where('subjectId', 'not in', db.selectFrom('mergedCustomers').select('id'))
    .execute();
  for (const customer of customers) await redactStored(db, { ...customer, redact: blankAll });
}

export async function up({ db, addColumn, index, column }) {
  await addColumn('events', 'subjectId', column.optionalKey);
  for (const [types, before] of BEFORE_SUBJECT) {
    await db
      .updateTable('events')
      .set({ subjectId: sql`substr(data, ${sql.lit(before.length + 1)}, ${sql.lit(ID.length)})` })
      .where('type', 'in', types)
      .execute();
  }
  await index('eventsBySubject', 'events', ['subjectId'], (i) =>
    i.where('subjectId', 'is not', null),
  );
  await redactWhatWasDeleted(db);
}
