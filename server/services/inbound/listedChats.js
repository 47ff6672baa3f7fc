import { appendImported, prependImported } from '../conversations/waitingState.js';
import { createFromSender, findConversation, learnAboutSender } from '../customers/identities.js';
import { findMessage, incomingFields, windowAfter } from '../messages/fromPlatform.js';
import { receive } from './receive.js';

// No platform takes a free reply after this, so an older chat is no open work.
const OPEN_FOR_MS = 7 * 24 * 3_600_000;

const senderOf = ({ kind, isAutomatic }) =>
  kind === 'message'
    ? { direction: 'in' }
    : { direction: 'out', senderType: isAutomatic ? 'automatic' : 'outside' };

/** A chat whose customer wrote before its turn came gets its history in front. */
async function importEarlier(tx, account, history) {
  const known = await findConversation(tx, account, history[0].customer);
  const oldest = known && (await tx.messages.oldest(known.id));
  if (!oldest) return;
  const earlier = [];
  for (const item of history.filter(({ at }) => at < oldest.createdAt))
    if (!(await findMessage(tx, known, item.externalId))) earlier.push(item);
  if (earlier.length === 0) return;
  await prependImported(tx, known, earlier, async (item) => ({
    ...(await incomingFields(tx, known, item)),
    ...senderOf(item),
  }));
}

/** A chat grows only at its ends, so history from between two of its messages is left out. */
async function fitsAtEnd(tx, conversation, item) {
  const newest = await tx.messages.newest(conversation.id);
  return !(newest?.createdAt > item.at) && !(await findMessage(tx, conversation, item.externalId));
}

async function importItem(tx, account, item, isLongQuiet) {
  const known = await findConversation(tx, account, item.customer);
  if (known && !(await fitsAtEnd(tx, known, item))) return;

  const conversation = known
    ? await learnAboutSender(tx, known, item.customer)
    : await createFromSender(tx, account, item.customer);
  const fields = await incomingFields(tx, conversation, item);
  await appendImported(
    tx,
    conversation,
    { ...fields, ...senderOf(item) },
    {
      lastMessageAt: fields.createdAt,
      ...(!known && isLongQuiet && { status: 'closed' }),
      ...(item.kind === 'message' && windowAfter(account, conversation, fields.createdAt)),
    },
  );
}

/**
 * Stores a chat as its platform lists it. What was written before the account was connected is
 * history; anything since is a message that a webhook should have brought.
 */
export async function storeListedChat(context, account, listed) {
  if (listed.length === 0) return;
  const { erasedSenders } = context.store.read(account.orgId);
  const erasedAt = await erasedSenders.erasedAt(account.id, listed[0].customer.ids[0]);
  const items = listed.filter(({ at }) => at > erasedAt);

  // Meta lists times in whole seconds.
  const isHistory = ({ at }) => at < Math.floor(account.connectedAt / 1000) * 1000;
  const history = items.filter(isHistory);
  if (history.length > 0) {
    await context.store.transaction(account.orgId, async (tx) => {
      await importEarlier(tx, account, history);
      const isLongQuiet = tx.now - items.at(-1).at > OPEN_FOR_MS;
      for (const item of history) await importItem(tx, account, item, isLongQuiet);
    });
  }
  await receive(
    context,
    account,
    items.filter((item) => !isHistory(item)),
  );
}
