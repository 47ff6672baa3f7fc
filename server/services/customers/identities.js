import { channels } from '../../channels/index.js';
import { replyPhoneOf } from '../../repositories/replyAddress.js';
import { saveConversation } from '../conversations/timeline.js';
import { joinChats } from './joinChats.js';
import { awaitsMerge, linkPhone } from './phoneLinks.js';
import { looksUnnamed, nameCustomer, nameFor } from './names.js';
import { announce } from '../shared/records.js';

/** Ids that a person has left behind still lead to their chat, but are no longer in its address. */
const isCurrent = (conversation, id) =>
  Object.values(JSON.parse(conversation.address)).flat().includes(id);

/** Whether a chat has another id than the sender's surest in that id's place: a second user id. */
const isAnothers = (conversation, { ids: [surest], address }) =>
  Object.entries(JSON.parse(conversation.address)).some(
    ([key, id]) => address[key] === surest && id !== surest,
  );

/** The conversation with a sender on an account, if there is one, as `byIdentity` gives it. */
export async function findConversation({ conversations }, account, sender, messageExternalId) {
  const [surest, ...others] = sender.ids;
  const known = await conversations.byIdentity(account.id, surest, messageExternalId);
  if (known) return known;
  for (const id of others) {
    const found = await conversations.byIdentity(account.id, id, messageExternalId);
    // A number that its owner gave up, under a user id we never saw, is somebody else now.
    if (found && isCurrent(found, id) && !isAnothers(found, sender)) return found;
  }
  return undefined;
}

async function addCustomer(tx, account, sender, phoneE164) {
  const customer = await tx.customers.add({
    ...nameFor(account.kind, sender),
    phoneE164,
    source: account.kind,
  });
  announce(tx, 'customer', customer);
  return customer;
}

export async function addConversation(tx, account, customer, { ids, address }) {
  const conversation = await tx.conversations.add({ account, customer, address });
  await tx.identities.claim(conversation, ids);
  return conversation;
}

/** Replies in the chat of a number's former owner must not go to its new one, so only its user id stays. */
export function giveUpNumber(tx, conversation) {
  const { userId } = JSON.parse(conversation.address);
  return saveConversation(tx, conversation, {
    address: JSON.stringify({ userId, gaveUpNumber: true }),
  });
}

/** Takes a sender's number from the chat of whoever wrote from it before. Gives that chat as it was. */
async function takeFromFormerOwner(tx, { id: ownId, accountId }, sender) {
  const [, number] = sender.ids;
  const former = number && (await tx.conversations.byIdentity(accountId, number));
  if (!former || former.id === ownId || !isAnothers(former, sender)) return null;
  if (isCurrent(former, number)) await giveUpNumber(tx, former);
  return former;
}

/** Whether `holder`, the customer who has a number, is known to have written from it as somebody else. */
const wroteAsAnother = (holder, former) =>
  Boolean(holder && former) && (former.customerId === holder.id || awaitsMerge(former));

/** Makes the one lasting conversation with a new sender, and their customer if that is new too. */
export async function createFromSender(tx, account, sender) {
  const former = await takeFromFormerOwner(tx, { accountId: account.id }, sender);
  const holder = sender.phone && (await tx.customers.byPhone(sender.phone));
  const customer = wroteAsAnother(holder, former)
    ? await addCustomer(tx, account, sender, null)
    : holder || (await addCustomer(tx, account, sender, sender.phone ?? null));
  const conversation = await addConversation(tx, account, customer, sender);
  if (channels[account.kind].nameOf && !sender.isNamed)
    await tx.lookups.add(conversation, 'name', { replacing: customer.name });
  return conversation;
}

async function readdress(tx, conversation, sender, address, formerPhone) {
  const former = await takeFromFormerOwner(tx, conversation, sender);
  const holder = sender.phone && (await tx.customers.byPhone(sender.phone));
  await tx.identities[former ? 'claim' : 'add'](conversation, sender.ids);
  const moved = await saveConversation(tx, conversation, { address: JSON.stringify(address) });
  if (sender.phone && !wroteAsAnother(holder, former))
    await linkPhone(tx, moved, sender.phone, formerPhone);
}

async function usesFormerIds({ conversations }, conversation, [surest]) {
  if (isCurrent(conversation, surest)) return false;
  return Boolean(await conversations.byIdentity(conversation.accountId, surest));
}

/** Keeps what a message newly tells of its sender. Gives the conversation as it then stands. */
export async function learnAboutSender(tx, conversation, sender, ownPhone) {
  const stored = JSON.parse(conversation.address);
  const news = Object.entries(sender.address).filter(([key, id]) => id && stored[key] !== id);
  const isNamed = sender.name && looksUnnamed(conversation);
  if (news.length === 0 && !isNamed && !ownPhone) return conversation;

  // Each step can change the row or merge the customer away, so the next starts from what is stored.
  const latest = () => tx.conversations.get(conversation.id);
  if (isNamed) await nameCustomer(tx, conversation.customerId, sender.name);
  if (news.length > 0 && !(await usesFormerIds(tx, conversation, sender.ids)))
    await readdress(tx, await latest(), sender, { ...stored, ...Object.fromEntries(news) });
  const known = await latest();
  // A card with the number that they write from proves no more than their message did.
  if (!ownPhone || (awaitsMerge(known) && ownPhone === replyPhoneOf(known))) return known;
  await linkPhone(tx, known, ownPhone);
  return latest();
}

/** Follows a customer to a new number or user id, in the same conversation. */
export async function followNewIds(tx, account, { customer: former, successor }) {
  const conversation = await findConversation(tx, account, former);
  if (!conversation || !former.ids.some((id) => isCurrent(conversation, id))) return;
  const stray = await findConversation(tx, account, successor);
  // By number alone it could be the chat of whoever had that number before.
  const isSecond =
    stray && stray.id !== conversation.id && isCurrent(stray, successor.address.userId);
  const lasting = isSecond ? await joinChats(tx, stray, conversation) : conversation;
  await readdress(tx, lasting, successor, successor.address, former.phone);
}
