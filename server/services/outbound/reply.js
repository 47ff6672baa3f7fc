import { isColleaguesChat } from '../../../rules/conversations.js';
import { conflict, found } from '../../core/errors.js';
import { appendNote } from '../conversations/notes.js';
import { shelve } from '../conversations/status.js';
import { composeOutgoing } from './compose.js';
import { learnTemplate } from './templates.js';
import { appendAnswer, appendAutomatic } from '../conversations/waitingState.js';

/**
 * Holds a reply when a colleague has answered, or taken the chat, since the last message its sender
 * saw. The refusal's `seq` comes back as `confirmedSeq` with "Send anyway".
 */
async function checkNotOvertaken({ messages, agents }, agent, conversation, input) {
  const { id, lastSeq: seq, assigneeId, assignedSeq } = conversation;
  const knownSeq = Math.max(input.seenSeq ?? Infinity, input.confirmedSeq ?? 0);
  if (knownSeq >= seq) return;
  const answer = await messages.othersReplyAfter(id, knownSeq, agent.id);
  if (answer) throw conflict('answered_meanwhile', { sentBy: answer.sentBy, seq });
  if (assignedSeq > knownSeq && isColleaguesChat(agent, conversation)) {
    const { displayName: name } = await agents.get(assigneeId);
    throw conflict('taken_meanwhile', { assigneeId, name, seq });
  }
}

/**
 * Stores a reply with its delivery and gives an unassigned chat to the replier. A `clientId` that
 * is already known gets the first result, so a device can resend as often as it needs to.
 */
export async function storeReply(tx, agent, conversationId, input) {
  const { conversations, messages, deliveries } = tx;
  const conversation = found(await conversations.get(conversationId));
  if (conversation.erased) throw conflict('customer_erased');
  const known = await messages.byClientId(conversationId, input.clientId);
  if (known) return { message: messages.view(known), isNew: false };

  if (input.kind === 'note') {
    const { message } = await appendNote(tx, conversation, agent, input);
    return { message: messages.view(message), isNew: true };
  }

  await checkNotOvertaken(tx, agent, conversation, input);
  const fields = await composeOutgoing(tx, conversation, input);
  const { message, conversation: answered } = await appendAnswer(
    tx,
    conversation,
    {
      ...fields,
      clientId: input.clientId,
      seenSeq: input.seenSeq,
      sentBy: agent.id,
      state: 'sending',
    },
    { assigneeId: conversation.assigneeId ?? agent.id },
  );
  await deliveries.add(conversation, message.id);
  // A customer who has written meanwhile is still waiting, and their chat stays open.
  if (input.close && answered.unansweredSince === null) {
    await shelve(tx, agent, answered, { status: 'closed' });
  }
  return { message: messages.view(message), isNew: true };
}

/** Sends `text` in the shop's name. The chat stays as unread, waiting and owned as it was. */
export async function storeAutomaticReply(tx, conversation, text) {
  const fields = await composeOutgoing(tx, conversation, { text });
  const stored = await appendAutomatic(tx, conversation, { ...fields, state: 'sending' });
  await tx.deliveries.add(conversation, stored.message.id);
  return stored;
}

export async function reply(context, agent, conversationId, input) {
  const { store } = context;
  if (input.template) {
    const { accountId } = found(await store.read(agent.orgId).conversations.get(conversationId));
    await learnTemplate(context, agent, accountId, input.template);
  }
  return store.transaction(agent.orgId, (tx) => storeReply(tx, agent, conversationId, input));
}
