import * as z from 'zod';
import { channelKinds } from '../../../rules/channels.js';
import { id, record, time, version } from './fields.js';

export const conversationSchema = record(
  {
    id,
    orgId: id,
    customerId: id,
    customer: record({ id, name: z.string(), phoneE164: z.string().nullable() }),
    accountId: id,
    channel: z.enum(channelKinds),
    status: z.enum(['open', 'pending', 'closed']),
    spam: z.boolean(),
    snoozed: z.boolean(),
    snoozedUntil: time.nullable(),
    labelIds: z.array(id),
    assigneeId: id.nullable(),
    lastMessageAt: time,
    lastMessagePreview: z.string().nullable(),
    lastMessageType: z.string().nullable(),
    lastSeq: z.int(),
    readSeq: z.int(),
    unreadCount: z.int(),
    notSentCount: z.int(),
    waitingSince: time.nullable(),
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
});

export const inboxSettingsSchema = record({ roundRobin: z.boolean() }, 'InboxSettings');
