import { readingClearsUnread } from '../../rules/conversations.js';
import { found } from '../core/errors.js';
import { viewPage } from '../repositories/paging.js';
import { changeConversation } from './timeline.js';

export async function listConversations({ store }, agent, { view, ...filters }) {
  const { conversations } = store.read(agent.orgId);
  const assigneeId = { mine: agent.id, unassigned: null }[view];
  return viewPage(await conversations.page({ ...filters, assigneeId }), conversations.view);
}

export async function getConversation({ store }, agent, id) {
  const { conversations } = store.read(agent.orgId);
  return conversations.view(found(await conversations.get(id)));
}

export async function listMessages({ store }, agent, conversationId, paging) {
  const { conversations, messages } = store.read(agent.orgId);
  found(await conversations.get(conversationId));
  return viewPage(await messages.page(conversationId, paging), messages.view);
}

/** Clears the unread count up to `seq`. Reading is not answering, so the chat keeps waiting. */
export function markRead({ store }, agent, conversationId, seq) {
  return store.change(agent.orgId, async (change) => {
    const { conversations, messages } = change;
    const conversation = found(await conversations.get(conversationId));
    const readSeq = Math.min(seq, conversation.lastSeq);
    if (!readingClearsUnread(agent, conversation) || readSeq <= conversation.readSeq) {
      return conversations.view(conversation);
    }
    const unreadCount = await messages.countReceivedAfter(conversationId, readSeq);
    return conversations.view(
      await changeConversation(change, conversation, { readSeq, unreadCount }),
    );
  });
}
