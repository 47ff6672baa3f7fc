import { withoutAgentMessages } from './alertLinking.js';
import { amend, applyEarlyAmendments, fillPlaceholder } from './amending.js';
import { findConversation, followNewIds, learnAboutSender, meetSender } from './identifying.js';
import { incomingFields, timeOf, windowAfter } from './incoming.js';
import { applyEcho, applyReceipt, referencedConversation } from './receipts.js';
import { changeConversation } from './timeline.js';
import { appendFromCustomer } from './waiting.js';

async function storeMessage(change, account, known, item) {
  if (known?.knownMessageId)
    return fillPlaceholder(change, known, await change.messages.get(known.knownMessageId), item);

  const met = known ?? (await meetSender(change, account, item.customer));
  const conversation = await learnAboutSender(change, met, item.customer, item.ownPhone);
  const fields = await incomingFields(change, conversation, item);
  if (item.kind === 'edit') fields.editedAt = fields.createdAt;
  const window = windowAfter(account, conversation, fields.createdAt);
  await appendFromCustomer(change, conversation, fields, window);
  await applyEarlyAmendments(change, conversation, item.externalId);
}

async function storeReaction(change, account, conversation, item) {
  await amend(change, conversation, item);
  // Only Messenger says that a reaction opens the reply window.
  if (account.kind === 'messenger' && item.emojis.length > 0)
    await changeConversation(
      change,
      conversation,
      windowAfter(account, conversation, timeOf(change, item)),
    );
}

async function storeItem(change, account, item) {
  if (item.kind === 'newIds') return followNewIds(change, account, item);
  const known = await findConversation(change, account, item.customer, item.externalId);
  // An edit from a stranger is all that we have of their first message.
  const isFirstWord = !known && item.kind === 'edit' && !item.isEcho;
  if (item.kind === 'message' || isFirstWord) return storeMessage(change, account, known, item);
  if (item.kind === 'echo')
    return applyEcho(change, known ?? (await meetSender(change, account, item.customer)), item);

  const conversation = (await referencedConversation(change, account, item)) ?? known;
  if (!conversation) return;
  if (item.kind === 'receipt') return applyReceipt(change, conversation, item);
  if (item.kind === 'reaction') return storeReaction(change, account, conversation, item);
  return amend(change, conversation, item);
}

/** Stores a channel's items in one transaction. One that was stored before changes nothing. */
export async function receive(context, account, items) {
  const fromCustomers = await withoutAgentMessages(context, account, items);
  await context.store.change(account.orgId, async (change) => {
    for (const item of fromCustomers) await storeItem(change, account, item);
  });
}
