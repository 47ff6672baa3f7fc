import { channelLimits } from '../../rules/channels.js';
import { conversationWith } from './identifying.js';
import { appendFromCustomer } from './waiting.js';

async function storeMessage(change, account, { customer, externalId, at, text, content }) {
  const conversation = await conversationWith(change, account, customer);
  if (await change.messages.byExternalId(conversation.id, externalId)) return;

  const createdAt = Math.min(at, change.now);
  const { replyWindowMs } = channelLimits[account.kind];
  const replyWindowEndsAt =
    replyWindowMs && Math.max(createdAt + replyWindowMs, conversation.replyWindowEndsAt);
  await appendFromCustomer(
    change,
    conversation,
    { externalId, text, content, createdAt },
    { replyWindowEndsAt },
  );
}

/** Stores a channel's items in one transaction. One that was stored before changes nothing. */
export const receive = ({ store }, account, items) =>
  store.change(account.orgId, async (change) => {
    for (const item of items) await storeMessage(change, account, item);
  });
