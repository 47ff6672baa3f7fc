import { customerItems } from './customerItems.js';
import { amend, applyEarlyAmendments, fillPlaceholder } from '../messages/edits.js';
import {
  findConversation,
  followNewIds,
  learnAboutSender,
  createFromSender,
} from '../customers/identities.js';
import { incomingFields, timeOf, windowAfter } from '../messages/fromPlatform.js';
import { applyEcho, applyReceipt, referencedConversation } from '../outbound/receipts.js';
import { findOwner } from '../conversations/assignment.js';
import { saveConversation } from '../conversations/timeline.js';
import { appendFromCustomer } from '../conversations/waitingState.js';
import { inGroups } from './inGroups.js';

/** An open chat that holds only history was dealt to nobody, and is as good as new. */
const isOnlyHistory = ({ connectedAt }, { status, assigneeId, customerWroteAt, unansweredSince }) =>
  status === 'open' && !assigneeId && !unansweredSince && customerWroteAt < connectedAt;

async function storeMessage(tx, account, known, item) {
  if (known?.knownMessageId)
    return fillPlaceholder(tx, known, await tx.messages.get(known.knownMessageId), item);

  const dealt =
    known?.lastSeq > 0 && isOnlyHistory(account, known) ? await findOwner(tx, known) : known;
  const met = dealt ?? (await createFromSender(tx, account, item.customer));
  const conversation = await learnAboutSender(tx, met, item.customer, item.ownPhone);
  const fields = await incomingFields(tx, conversation, item);
  if (item.kind === 'edit')
    Object.assign(fields, { editedAt: fields.createdAt, revision: item.revision });
  const window = windowAfter(account, conversation, fields.createdAt);
  await appendFromCustomer(tx, conversation, fields, window);
  await applyEarlyAmendments(tx, conversation, item.externalId);
}

async function storeReaction(tx, account, conversation, item) {
  await amend(tx, conversation, item);
  // Only Messenger says that a reaction opens the reply window.
  if (account.kind === 'messenger' && item.emojis.length > 0)
    await saveConversation(tx, conversation, windowAfter(account, conversation, timeOf(tx, item)));
}

async function storeItem(tx, account, item) {
  if (item.kind === 'newIds') return followNewIds(tx, account, item);
  const known = await findConversation(tx, account, item.customer, item.externalId);
  // An edit from a stranger is all that we have of their first message.
  const isFirstWord = !known && item.kind === 'edit' && !item.isEcho;
  if (item.kind === 'message' || isFirstWord) return storeMessage(tx, account, known, item);
  if (item.kind === 'echo')
    return applyEcho(tx, known ?? (await createFromSender(tx, account, item.customer)), item);

  const conversation = (await referencedConversation(tx, account, item)) ?? known;
  if (!conversation) return;
  if (item.kind === 'receipt') return applyReceipt(tx, conversation, item);
  if (item.kind === 'reaction') return storeReaction(tx, account, conversation, item);
  return amend(tx, conversation, item);
}

/** Most are a few words from somebody known, whose chats can all be read at once. */
function expectSenders({ conversations }, steps) {
  conversations.expectIdentities(
    steps.map(({ account, item: { kind, files, customer, externalId } }) =>
      kind === 'message' && files.length === 0
        ? { accountId: account.id, externalId: customer.ids[0], messageExternalId: externalId }
        : null,
    ),
  );
}

const storeItems = inGroups({ prepare: expectSenders, storeItem });

/** Stores a channel's items in order. One that was stored before changes nothing. */
export async function receive(context, account, items) {
  await storeItems(context, account, await customerItems(context, account, items));
}
