import { isLate, shelfOf, waitingSinceOf, waitRankOf } from '../../../rules/conversations.js';
import { firstCompiledOnce } from '../../db/compiledOnce.js';
import { groupedInsert, groupedUpdate } from '../../db/groupedWrites.js';
import { chatsByIdentity } from '../chatsByIdentity.js';
import { inboxPage, selectRows } from '../inboxPage.js';
import { replyPhoneOf } from '../replyAddress.js';
import { filledIn, isoTime, newId } from '../rows.js';
import { labelIdsOf } from './labelled.js';

const BLANK = {
  id: null,
  orgId: null,
  customerId: null,
  searchText: null,
  accountId: null,
  channel: null,
  address: null,
  status: 'open',
  spam: 0,
  erased: 0,
  snoozed: 0,
  snoozedUntil: null,
  shelf: null,
  labelIds: null,
  assigneeId: null,
  assignedSeq: 0,
  lastMessageAt: null,
  lastMessagePreview: null,
  lastMessageType: null,
  lastSenderType: null,
  lastSentBy: null,
  lastSeq: 0,
  earlierCount: 0,
  readSeq: 0,
  unreadCount: 0,
  notSentCount: 0,
  unansweredSince: null,
  waitingSince: null,
  waitSeq: 0,
  waitRank: 0,
  lateWaitSince: null,
  awayRepliedAt: 0,
  customerWroteAt: null,
  replyWindowEndsAt: null,
  earlyAmendments: null,
  countedVersion: 0,
  version: 0,
};

export const withCustomer = (conversation, customer) => ({
  ...conversation,
  customerId: customer.id,
  customerName: customer.name,
  customerPhone: customer.phoneE164,
});

export const firstSeqOf = ({ earlierCount }) => 1 - earlierCount;

/** The columns that follow from the rest. */
function placeOf(conversation) {
  const waitingSince = waitingSinceOf(conversation);
  const waitRank = waitRankOf(waitingSince, conversation.lastMessageAt);
  return { shelf: shelfOf(conversation), waitingSince, waitRank };
}

const rowsOf = (db, orgId) =>
  selectRows(db.selectFrom('conversations')).where('conversations.orgId', '=', orgId);

const byId = firstCompiledOnce((db, { orgId, id }) =>
  rowsOf(db, orgId).where('conversations.id', '=', id),
);

const insert = groupedInsert('conversations');
const write = groupedUpdate('conversations', { hasVersion: true });

export default function conversations(scope) {
  const { db, orgId, now, versions } = scope;
  const all = () => rowsOf(db, orgId);
  const byIdentity = chatsByIdentity(scope);

  /** Under the transaction's lock nobody else raises the version, so it need not be read back. */
  async function save(conversation, changes) {
    const { id } = conversation;
    const version = (versions.get(id) ?? conversation.version) + 1;
    versions.set(id, version);
    await write(db, { orgId, id, ...changes });
    return { ...conversation, ...changes, version };
  }

  return {
    get: (id) => byId(db, { orgId, id }),

    ofCustomer: (customerId) => all().where('customerId', '=', customerId).execute(),

    /** Its `knownMessageId` is our id for the message with `messageExternalId`, if it has one. */
    byIdentity: (accountId, externalId, messageExternalId = null) =>
      byIdentity.find({ accountId, externalId, messageExternalId }),

    /** Tells `byIdentity` what it will be asked, so that one statement can answer for many. */
    expectIdentities: byIdentity.expect,

    page: (filters) => inboxPage(scope, filters),

    async add({ account, customer, address }) {
      const conversation = filledIn(BLANK, {
        id: newId(),
        orgId,
        customerId: customer.id,
        searchText: customer.searchText,
        accountId: account.id,
        channel: account.kind,
        address: JSON.stringify(address),
        lastMessageAt: now,
        ...placeOf({ status: 'open', lastMessageAt: now }),
      });
      await insert(db, conversation);
      await scope.inboxCounts.follow(null, conversation);
      return withCustomer(conversation, customer);
    },

    /** `conversation` must be the row as it stands, since the counts move from it. */
    async update(conversation, changes) {
      const after = { ...conversation, ...changes };
      const { assigneeId = conversation.assigneeId, ...written } = changes;
      // Writing a column rewrites its indexes, even with the same value.
      const indexed = { assigneeId, ...placeOf(after) };
      for (const name in indexed)
        if (indexed[name] !== conversation[name]) written[name] = indexed[name];
      if ('assigneeId' in written) written.assignedSeq = after.lastSeq;
      if (written.waitingSince && !conversation.waitingSince) written.waitSeq = after.lastSeq;
      const changed = await save(conversation, written);
      await scope.inboxCounts.follow(conversation, changed);
      await scope.labelled.follow(conversation, changed);
      return changed;
    },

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
      replyPhone: replyPhoneOf(conversation),
      status: conversation.status,
      spam: Boolean(conversation.spam),
      erased: Boolean(conversation.erased),
      snoozed: Boolean(conversation.snoozed),
      snoozedUntil: isoTime(conversation.snoozedUntil),
      labelIds: labelIdsOf(conversation),
      assigneeId: conversation.assigneeId,
      lastMessageAt: isoTime(conversation.lastMessageAt),
      lastMessagePreview: conversation.lastMessagePreview,
      lastMessageType: conversation.lastMessageType,
      lastSenderType: conversation.lastSenderType,
      lastSentBy: conversation.lastSentBy,
      firstSeq: firstSeqOf(conversation),
      lastSeq: conversation.lastSeq,
      readSeq: conversation.readSeq,
      unreadCount: conversation.unreadCount,
      notSentCount: conversation.notSentCount,
      waitingSince: isoTime(conversation.waitingSince),
      late: isLate(conversation),
      replyWindowEndsAt: isoTime(conversation.replyWindowEndsAt),
      version: conversation.version,
    }),
  };
}
