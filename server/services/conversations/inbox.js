import {
  assigneeShown,
  needsFilters,
  readingClearsUnread,
  shelvesFor,
} from '../../../rules/conversations.js';
import { found } from '../../core/errors.js';
import { firstSeqOf } from '../../repositories/organization/conversations.js';
import { viewPage } from '../../repositories/paging.js';
import { markNoticesSeen } from './forYou.js';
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
    readerId: agent.id,
  });
  return viewPage(page, conversations.view);
}

/**
 * The size of each view under the other filters, and in `needs` the size of each of those filters
 * within the view. `unread` counts the chats that are this agent's to read.
 */
export async function countConversations({ store }, agent, query) {
  const { inboxCounts, notices } = store.read(agent.orgId);
  const filters = { ...query, shelves: shelvesFor(query.status) };
  const totals = await inboxCounts.byAssignee(filters);
  const rows = [...totals, ...(await notices.mentionsByAssignee(agent.id, filters))];
  const sum = (name, fits) => rows.filter(fits).reduce((total, row) => total + (row[name] ?? 0), 0);
  const of = (id) => (row) => id === undefined || row.assigneeId === id;
  const size = query.needs ?? 'total';
  const assigned = rows.filter((row) => row.assigneeId && row[size] > 0);
  const inView = of(assigneeShown(query, agent));
  return {
    mine: sum(size, of(agent.id)),
    unassigned: sum(size, of(null)),
    all: sum(size, of(query.assigneeId)),
    unread: sum('unread', (row) => readingClearsUnread(agent, row)),
    byAssignee: Object.fromEntries(assigned.map((row) => [row.assigneeId, row[size]])),
    needs: Object.fromEntries(needsFilters.map((name) => [name, sum(name, inView)])),
  };
}

export async function getConversation({ store }, agent, id) {
  const { conversations } = store.read(agent.orgId);
  return conversations.view(found(await conversations.get(id)));
}

export async function listMessages({ store }, agent, conversationId, paging) {
  const { conversations, messages } = store.read(agent.orgId);
  const firstSeq = firstSeqOf(found(await conversations.get(conversationId)));
  return viewPage(await messages.page(conversationId, { ...paging, firstSeq }), messages.view);
}

/** One message, with fresh addresses for its files. */
export async function getMessage({ store }, agent, id) {
  const { messages } = store.read(agent.orgId);
  return messages.view(found(await messages.get(id)));
}

/** Clears the unread count up to `seq`. Reading is not answering, so the chat keeps waiting. */
export function markRead({ store }, agent, conversationId, seq) {
  return store.transaction(agent.orgId, async (tx) => {
    const { conversations } = tx;
    const conversation = found(await conversations.get(conversationId));
    const readSeq = Math.min(seq, conversation.lastSeq);
    await markNoticesSeen(tx, agent, { conversationId, seq: readSeq });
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
