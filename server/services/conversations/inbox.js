import { assigneeShown, readingClearsUnread, shelvesFor } from '../../../rules/conversations.js';
import { found } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';
import { recount } from './recount.js';
import { unreadAgain } from './status.js';
import { saveConversation } from './timeline.js';

export async function listConversations({ store }, agent, query) {
  const { conversations, labels } = store.read(agent.orgId);
  if (query.labelId) found(await labels.get(query.labelId));
  const page = await conversations.page({
    ...query,
    assigneeId: assigneeShown(query, agent),
    shelves: shelvesFor(query.status),
  });
  return viewPage(page, conversations.view);
}

/** The size of each view under the filters. `unread` counts the chats that are this agent's to read. */
export async function countConversations({ store }, agent, { status, ...filters }) {
  const { inboxCounts } = store.read(agent.orgId);
  const rows = await inboxCounts.byAssignee({ ...filters, shelves: shelvesFor(status) });
  const sum = (name, fits) => rows.filter(fits).reduce((total, row) => total + row[name], 0);
  const assigned = rows.filter(({ assigneeId, total }) => assigneeId && total > 0);
  return {
    mine: sum('total', ({ assigneeId }) => assigneeId === agent.id),
    unassigned: sum('total', ({ assigneeId }) => assigneeId === null),
    all: sum('total', () => true),
    unread: sum('unread', (row) => readingClearsUnread(agent, row)),
    byAssignee: Object.fromEntries(assigned.map(({ assigneeId, total }) => [assigneeId, total])),
  };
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
  return store.transaction(agent.orgId, async (tx) => {
    const { conversations } = tx;
    const conversation = found(await conversations.get(conversationId));
    const readSeq = Math.min(seq, conversation.lastSeq);
    if (!readingClearsUnread(agent, conversation) || readSeq <= conversation.readSeq) {
      return conversations.view(conversation);
    }
    return conversations.view(await recount(tx, conversation, { readSeq }));
  });
}

export function markUnread({ store }, agent, conversationId) {
  return store.transaction(agent.orgId, async (tx) => {
    const conversation = found(await tx.conversations.get(conversationId));
    const changes = await unreadAgain(tx, conversation);
    return tx.conversations.view(
      changes ? await saveConversation(tx, conversation, changes) : conversation,
    );
  });
}
