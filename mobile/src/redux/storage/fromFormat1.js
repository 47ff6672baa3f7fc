import { needsFilters } from '../../../../rules/conversations.js';
import { senderTypeOf } from '../../../../rules/messages.js';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// Version 0 gives way to any copy from the server, which knows the real values.
const conversation = (row) => ({
  ...row,
  replyPhone: null,
  erased: false,
  lastSenderType: null,
  lastSentBy: null,
  firstSeq: 1,
  notSentCount: 0,
  late: false,
  version: 0,
});

const message = (one) => ({
  ...one,
  senderType: senderTypeOf(one),
  imported: false,
  discardedAt: null,
  sentPart: null,
});

const customer = (one) => ({ ...one, address: null, notes: null, aliases: [], erased: false });

// The server numbered it during the upgrade.
const order = (one) => ({
  ...one,
  number: '…',
  recipient: { name: one.customer.name, phoneE164: null, address: null },
  dispatchedAt: null,
});

const paged = (upgrade) => (data) => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.map(upgrade) })),
});

const ANSWERS = {
  customer,
  customers: paged(customer),
  order,
  orders: paged(order),
  savedReplies: (list) => list.map((reply) => ({ ...reply, mediaIds: [], attachments: [] })),
  inboxCounts: (counts) => ({
    ...counts,
    needs: { ...Object.fromEntries(needsFilters.map((name) => [name, 0])), unread: counts.unread },
  }),
  inboxSettings: (settings) => ({
    ...settings,
    roundRobinExcludedIds: [],
    openingHours: null,
    holidays: [],
    awayReply: null,
    answerWithinMinutes: null,
  }),
};

function answer(saved) {
  const upgrade = ANSWERS[saved.key.split('(')[0]];
  return upgrade ? { ...saved, data: upgrade(saved.data) } : saved;
}

/** Release 1.0.0's cache, with the fields that its records lack. */
export const fromFormat1 = ({ conversations, messages, savedQueries }) => ({
  conversations: { byId: mapValues(conversations.byId, conversation) },
  messages: { byConversation: mapValues(messages.byConversation, (list) => list.map(message)) },
  savedQueries: { answers: savedQueries.answers.map(answer) },
});
