import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { needsFilters, statuses } from '../../../rules/conversations.js';
import { id, record, time, version } from './fields.js';
import { senderType } from './messages.js';

export const conversationSchema = record(
  {
    id,
    orgId: id,
    customerId: id,
    customer: record({ id, name: z.string(), phoneE164: z.string().nullable() }),
    accountId: id,
    channel: z.enum(channelKinds),
    replyPhone: z.string().nullable(),
    status: z.enum(statuses),
    spam: z.boolean(),
    erased: z.boolean(),
    snoozed: z.boolean(),
    snoozedUntil: time.nullable(),
    labelIds: z.array(id),
    assigneeId: id.nullable(),
    lastMessageAt: time,
    lastMessagePreview: z.string().nullable(),
    lastMessageType: z.string().nullable(),
    lastSenderType: senderType.nullable(),
    lastSentBy: id.nullable(),
    firstSeq: z.int(),
    lastSeq: z.int(),
    readSeq: z.int(),
    unreadCount: z.int(),
    notSentCount: z.int(),
    waitingSince: time.nullable(),
    late: z.boolean(),
    replyWindowEndsAt: time.nullable(),
    version,
  },
  'Conversation',
);

export const inboxCountsSchema = record({
  mine: z.int(),
  unassigned: z.int(),
  all: z.int(),
  unread: z.int(),
  byAssignee: z.record(id, z.int()),
  needs: z.record(z.enum(needsFilters), z.int()),
});

export const availabilitySchema = record({
  agentId: id,
  presence: z.enum(['on', 'alerts', 'away', 'off']),
  waiting: z.int(),
});
