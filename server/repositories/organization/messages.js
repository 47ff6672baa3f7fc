import { senderTypeOf } from '../../../rules/messages.js';
import { groupedInsert } from '../../db/groupedWrites.js';
import { viewAttachment } from '../mediaLinks.js';
import { pageOf } from '../paging.js';
import { filledIn, fromJson, isoTime, newId, rowWhere, toJson, updateVersioned } from '../rows.js';

const BLANK = {
  id: null,
  orgId: null,
  conversationId: null,
  seq: null,
  kind: 'message',
  direction: null,
  text: null,
  content: null,
  attachments: null,
  mentions: null,
  referral: null,
  quoteId: null,
  quote: null,
  template: null,
  reactions: null,
  senderType: null,
  sentBy: null,
  answersSeq: null,
  imported: 0,
  clientId: null,
  externalId: null,
  captionExternalId: null,
  state: null,
  attempt: 0,
  failureCode: null,
  failureReason: null,
  createdAt: null,
  sentAt: null,
  deliveredAt: null,
  readAt: null,
  reactedAt: null,
  editedAt: null,
  revision: null,
  deletedAt: null,
  discardedAt: null,
  outageAt: null,
  version: 1,
};

/** Of a file and a caption that go apart: the one that the customer has, when the other failed. */
function sentPartOf({ state, externalId, captionExternalId, attachments }) {
  if (state !== 'failed' || !attachments) return null;
  if (externalId) return 'file';
  return captionExternalId ? 'caption' : null;
}

const insert = groupedInsert('messages');

export default function messages(scope) {
  const { db, orgId, now } = scope;
  const all = () => db.selectFrom('messages').selectAll().where('orgId', '=', orgId);
  const within = (conversationId) => all().where('conversationId', '=', conversationId);
  const received = (conversationId) => within(conversationId).where('direction', '=', 'in');
  const newest = (conversationId) =>
    within(conversationId)
      .where('kind', '=', 'message')
      .where('discardedAt', 'is', null)
      .orderBy('seq', 'desc')
      .limit(1);

  return {
    get: (id) => rowWhere(scope, 'messages', { id }),

    byClientId: (conversationId, clientId) =>
      rowWhere(scope, 'messages', { conversationId, clientId }),

    byExternalId: (conversationId, externalId) =>
      rowWhere(scope, 'messages', { conversationId, externalId }),

    byCaptionId: (conversationId, externalId) =>
      within(conversationId).where('captionExternalId', '=', externalId).executeTakeFirst(),

    quoting: (id) => all().where('quoteId', '=', id).limit(1000).execute(),

    /** Answers among a conversation's latest messages that are not known to be read, oldest first. */
    unreadAnswers: ({ id, lastSeq }) =>
      within(id)
        .where('seq', '>', lastSeq - 200)
        .where('kind', '=', 'message')
        .where('direction', '=', 'out')
        .where('readAt', 'is', null)
        .orderBy('seq')
        .execute(),

    /** Replies that may or may not have gone out, latest first. */
    outcomeUnknown: (conversationId) =>
      within(conversationId)
        .where('failureCode', '=', 'outcome_unknown')
        .orderBy('seq', 'desc')
        .limit(1000)
        .execute(),

    /** The message that a conversation's row shows. */
    newest: (conversationId) => newest(conversationId).executeTakeFirst(),

    oldest: (conversationId) =>
      within(conversationId)
        .where('kind', '=', 'message')
        .orderBy('seq')
        .limit(1)
        .executeTakeFirst(),

    /** A page, oldest first within it. Its cursor leads to older pages, or with `after` to newer. */
    async page(conversationId, { before, after, around, limit, cursor, firstSeq = 1 }) {
      if (after !== undefined) {
        const newer = within(conversationId).where('seq', '>', after);
        return pageOf(newer, { by: { seq: Number }, order: 'asc', limit, cursor });
      }
      const end =
        around === undefined ? before : Math.max(around + Math.ceil(limit / 2), firstSeq + limit);
      const older = within(conversationId).where('seq', '<', end ?? Number.MAX_SAFE_INTEGER);
      const page = await pageOf(older, { by: { seq: Number }, limit, cursor });
      return { ...page, items: page.items.reverse() };
    },

    async countReceivedAfter(conversationId, seq) {
      const { count } = await received(conversationId)
        .clearSelect()
        .select((eb) => eb.fn.countAll().as('count'))
        .where('seq', '>', seq)
        .where('imported', '=', 0)
        .executeTakeFirst();
      return count;
    },

    newestReceived: (conversationId) =>
      newest(conversationId)
        .where('direction', '=', 'in')
        .where('imported', '=', 0)
        .executeTakeFirst(),

    /** The platform's time of the customer's last message up to `until`, or null. */
    async lastReceivedAt(conversationId, until) {
      const { at } = await received(conversationId)
        .clearSelect()
        .select((eb) => eb.fn.max('createdAt').as('at'))
        .where('createdAt', '<=', until)
        .executeTakeFirst();
      return at;
    },

    firstReceivedSince: (conversationId, time) =>
      received(conversationId)
        .where('createdAt', '>', time)
        .orderBy('seq')
        .limit(1)
        .executeTakeFirst(),

    /** A reply after `seq` from any person but `agentId`, the platform's own app included. */
    othersReplyAfter: (conversationId, seq, agentId) =>
      within(conversationId)
        .where('seq', '>', seq)
        .where('answersSeq', 'is not', null)
        .where('state', '!=', 'failed')
        .where('sentBy', 'is distinct from', agentId)
        .limit(1)
        .executeTakeFirst(),

    async add(fields) {
      const message = filledIn(BLANK, fields);
      message.id ??= newId();
      message.createdAt ??= now;
      message.senderType ??= senderTypeOf(message);
      message.orgId = orgId;
      message.content = toJson(message.content);
      message.attachments = toJson(message.attachments);
      await insert(db, message);
      if (message.attachments) await scope.messageFiles.link(message);
      return message;
    },

    async update(message, changes) {
      const changed = await updateVersioned(scope, 'messages', message, changes);
      if (changes.attachments !== undefined) await scope.messageFiles.relink(changed);
      return changed;
    },

    view(message) {
      const attachments = (fromJson(message.attachments) ?? []).map((attachment) =>
        viewAttachment(scope, attachment),
      );
      return {
        id: message.id,
        conversationId: message.conversationId,
        seq: message.seq,
        kind: message.kind,
        direction: message.direction,
        text: message.text,
        content: fromJson(message.content),
        attachments,
        attachmentUrl: attachments[0]?.url ?? null,
        mentions: fromJson(message.mentions) ?? [],
        referral: fromJson(message.referral),
        quote: fromJson(message.quote),
        reactions: fromJson(message.reactions) ?? [],
        editedAt: isoTime(message.editedAt),
        deletedAt: isoTime(message.deletedAt),
        discardedAt: isoTime(message.discardedAt),
        senderType: message.senderType,
        imported: Boolean(message.imported),
        sentBy: message.sentBy,
        clientId: message.clientId,
        state: message.state,
        sentPart: sentPartOf(message),
        failureCode: message.failureCode,
        failureReason: message.failureReason,
        deliveredAt: isoTime(message.deliveredAt),
        readAt: isoTime(message.readAt),
        createdAt: isoTime(message.createdAt),
        version: message.version,
      };
    },
  };
}
