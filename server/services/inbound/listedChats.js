import { appendImported } from '../conversations/waitingState.js';
import { createFromSender, findConversation, learnAboutSender } from '../customers/identities.js';
import { findMessage, incomingFields, windowAfter } from '../messages/fromPlatform.js';
import { receive } from './receive.js';

// No platform takes a free reply after this, so an older chat is no open work.
const OPEN_FOR_MS = 7 * 24 * 3_600_000;

/** A chat only grows at its end, so history that is older than what it holds is left out. */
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
  const isFromCustomer = item.kind === 'message';
  const sender = isFromCustomer
    ? { direction: 'in' }
    : { direction: 'out', senderType: item.isAutomatic ? 'automatic' : 'outside' };
  await appendImported(
    tx,
    conversation,
    { ...fields, ...sender },
    {
      lastMessageAt: fields.createdAt,
      ...(!known && isLongQuiet && { status: 'closed' }),
      ...(isFromCustomer && windowAfter(account, conversation, fields.createdAt)),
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
  await context.store.transaction(account.orgId, async (tx) => {
    const isLongQuiet = tx.now - items.at(-1)?.at > OPEN_FOR_MS;
    for (const item of items.filter(isHistory)) await importItem(tx, account, item, isLongQuiet);
  });
  await receive(
    context,
    account,
    items.filter((item) => !isHistory(item)),
  );
}
