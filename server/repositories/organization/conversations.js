import { pageOf } from '../paging.js';
import { isoTime, newId, updateVersioned } from '../rows.js';
import { whereCustomerMatches } from '../searching.js';

export const withCustomer = (conversation, customer) => ({
  ...conversation,
  customerId: customer.id,
  customerName: customer.name,
  customerPhone: customer.phoneE164,
});

export default function conversations(scope) {
  const { db, orgId, now } = scope;
  const all = () =>
    db
      .selectFrom('conversations')
      .innerJoin('customers', 'customers.id', 'conversations.customerId')
      .selectAll('conversations')
      .select(['customers.name as customerName', 'customers.phoneE164 as customerPhone'])
      .where('conversations.orgId', '=', orgId);

  return {
    get: (id) => all().where('conversations.id', '=', id).executeTakeFirst(),

    ofCustomer: (customerId) => all().where('customerId', '=', customerId).execute(),

    byIdentity: (accountId, externalId) =>
      all()
        .innerJoin('identities', 'identities.conversationId', 'conversations.id')
        .where('identities.accountId', '=', accountId)
        .where('identities.externalId', '=', externalId)
        .executeTakeFirst(),

    /** `assigneeId` null means unassigned, and undefined anyone. */
    page({ assigneeId, status, channel, q, limit, cursor }) {
      let query = whereCustomerMatches(all(), q);
      if (assigneeId !== undefined)
        query = query.where('assigneeId', assigneeId ? '=' : 'is', assigneeId);
      if (status) query = query.where('status', '=', status);
      if (channel) query = query.where('channel', '=', channel);
      return pageOf(query, {
        by: { lastMessageAt: Number, 'conversations.id': String },
        limit,
        cursor,
      });
    },

    async add({ account, customer, address }) {
      const conversation = await db
        .insertInto('conversations')
        .values({
          id: newId(),
          orgId,
          customerId: customer.id,
          accountId: account.id,
          channel: account.kind,
          address: JSON.stringify(address),
          status: 'open',
          lastMessageAt: now,
          version: 0,
        })
        .returningAll()
        .executeTakeFirst();
      return withCustomer(conversation, customer);
    },

    update: (conversation, changes) =>
      updateVersioned(scope, 'conversations', conversation, changes),

    view: (conversation) => ({
      id: conversation.id,
      orgId: conversation.orgId,
      customerId: conversation.customerId,
      customer: {
        id: conversation.customerId,
        name: conversation.customerName,
        phoneE164: conversation.customerPhone,
      },
      accountId: conversation.accountId,
      channel: conversation.channel,
      status: conversation.status,
      assigneeId: conversation.assigneeId,
      lastMessageAt: isoTime(conversation.lastMessageAt),
      lastMessagePreview: conversation.lastMessagePreview,
      lastSeq: conversation.lastSeq,
      readSeq: conversation.readSeq,
      unreadCount: conversation.unreadCount,
      waitingSince: isoTime(conversation.waitingSince),
      replyWindowEndsAt: isoTime(conversation.replyWindowEndsAt),
      version: conversation.version,
    }),
  };
}
