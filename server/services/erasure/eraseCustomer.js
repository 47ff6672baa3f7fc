import { found } from '../../core/errors.js';
import { removeFile } from '../../core/mediaFolder.js';
import { withCustomer } from '../../repositories/organization/conversations.js';
import { recounted } from '../conversations/recount.js';
import { NOT_SNOOZED_OR_SPAM } from '../conversations/status.js';
import { NO_PREVIEW, saveConversation } from '../conversations/timeline.js';
import { administratorTransaction, requireRecentPassword } from '../shared/actors.js';
import { announce } from '../shared/records.js';

const NAME = 'Erased customer';
const MESSAGES_AT_ONCE = 200;
const LISTED_FOR_DEVICES = 1000;

const NOBODY = {
  name: NAME,
  // So that no platform's name replaces it.
  namedBy: 'agent',
  phoneE164: null,
  address: null,
  notes: null,
  aliases: null,
};

const NO_RECIPIENT = {
  recipientName: NAME,
  recipientPhone: null,
  recipientAddress: null,
  searchText: '',
  deliveryNote: '',
};

const EMPTY_CHAT = {
  ...NOT_SNOOZED_OR_SPAM,
  erased: 1,
  status: 'closed',
  address: '{}',
  earlierCount: 0,
  lastSeq: 0,
  readSeq: 0,
  ...NO_PREVIEW,
  earlyAmendments: null,
  customerWroteAt: null,
  replyWindowEndsAt: null,
};

/** Deletes some of a chat's messages, and tells whether that was all. Their files join `files`. */
async function eraseSomeMessages({ erasure, media }, conversationId, files) {
  const { mediaIds, isDone } = await erasure.ofMessages(conversationId, MESSAGES_AT_ONCE);
  await media.release(mediaIds);
  for (const id of mediaIds) files.add(id);
  return isDone;
}

async function eraseChat(tx, chat, customer, files) {
  while (!(await eraseSomeMessages(tx, chat.id, files)));
  await tx.erasedSenders.add(chat);
  await tx.erasure.ofIdentities(chat.id);
  await tx.erasure.ofAlerts(chat.id);
  const changes = await recounted(tx, chat, { ...EMPTY_CHAT, searchText: customer.searchText });
  await saveConversation(tx, withCustomer(chat, customer), changes);
}

async function eraseRecords(tx, id) {
  const { deals, tasks, orders, erasure, events } = tx;
  for (const deal of await deals.ofCustomer(id)) events.add('deal.deleted', { id: deal.id });
  for (const task of await tasks.ofCustomer(id)) {
    await erasure.ofAlerts(task.id);
    events.add('task.deleted', { id: task.id });
  }
  await erasure.ofFollowUps(id);
  for (const order of await orders.ofCustomer(id))
    announce(tx, 'order', await orders.update(order, NO_RECIPIENT));
}

async function eraseTheRest(tx, actor, id, files) {
  const { customers, conversations, audit, events } = tx;
  const stored = found(await customers.get(id));
  const chats = await conversations.ofCustomer(stored.id);
  const conversationIds = chats.map((chat) => chat.id);
  events.blank([...(await customers.idsOf(stored.id)), ...conversationIds]);

  const customer = await customers.update(stored, { ...NOBODY, erasedAt: tx.now });
  for (const chat of chats) await eraseChat(tx, chat, customer, files);
  await eraseRecords(tx, customer.id);
  await audit.add('customer.erased', actor.id, { customerId: customer.id });
  const erased = announce(tx, 'customer', customer);
  events.add('customer.erased', { id: customer.id, conversationIds });
  // A client that does not know that event, such as the 1.0.0 app, drops all that it keeps on this.
  events.add('reset', { isErasure: true });
  return erased;
}

/** A file that a saved reply or another customer's chat also holds is not theirs, and stays. */
async function removeFiles({ store, settings }, orgId, ids) {
  for (const id of ids) {
    if ((await store.read(orgId).media.get(id))?.discardAt === null) continue;
    await removeFile(settings, id);
    await store.transaction(orgId, ({ media }) => media.removeIfDiscarded(id));
  }
}

/**
 * Forgets a customer for good. Their record, chats and orders remain, nameless, so totals and points
 * stand. The name goes last, so an erasure that is cut short can be found and run again.
 */
export async function eraseCustomer(context, actor, { id }) {
  requireRecentPassword(context, actor);
  const { store } = context;
  const inTransaction = (work) => administratorTransaction(context, actor, work);
  const { customers, conversations } = store.read(actor.orgId);
  const files = new Set();

  // A long chat goes in steps, between which webhooks are answered.
  for (const chat of await conversations.ofCustomer(found(await customers.get(id)).id)) {
    while (!(await inTransaction((tx) => eraseSomeMessages(tx, chat.id, files))));
  }
  const erased = await inTransaction((tx) => eraseTheRest(tx, actor, id, files));
  await removeFiles(context, actor.orgId, files);
  await store.scrub();
  return erased;
}

/** For a device, which holds drafts and unsent replies that no event can reach. */
export const listErasedIds = async ({ store }, agent) => ({
  ids: await store.read(agent.orgId).erasure.latestIds(LISTED_FOR_DEVICES),
});
