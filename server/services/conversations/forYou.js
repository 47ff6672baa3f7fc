import { PREVIEW_LENGTH } from '../../../rules/messages.js';
import { firstCodePoints } from '../../../rules/text.js';
import { fromJson, isoTime } from '../../repositories/rows.js';

const MAX_OF_A_KIND = 200;
const MAX_SEEN = 30;

export const forYouChanged = ({ events }, agentId) =>
  events.add('forYou.updated', {}, { onlyFor: agentId });

function whomItConcerns({ kind, mentions, content }) {
  if (kind === 'note') return { kind: 'mention', agentIds: fromJson(mentions ?? null) ?? [] };
  const { type, assigneeId } = fromJson(content) ?? {};
  return { kind: 'handover', agentIds: type === 'assigned' && assigneeId ? [assigneeId] : [] };
}

/** Lists a colleague's note or assignment for whoever it names. */
export async function addNotices(tx, message) {
  if (!message.sentBy) return;
  const { kind, agentIds } = whomItConcerns(message);
  for (const agentId of agentIds.filter((id) => id !== message.sentBy)) {
    await tx.notices.add(agentId, kind, message);
    forYouChanged(tx, agentId);
  }
}

/** `upTo` is a chat's `{conversationId, seq}`; without it, everything has been seen. */
export async function markNoticesSeen(tx, agent, upTo) {
  if (!(await tx.notices.markSeen(agent.id, upTo))) return;
  await tx.notices.forgetOld(agent.id);
  forYouChanged(tx, agent.id);
}

export const markAllSeen = ({ store }, agent) =>
  store.transaction(agent.orgId, (tx) => markNoticesSeen(tx, agent));

const view = (row) => ({
  id: row.id,
  kind: row.kind,
  at: isoTime(row.at),
  isNew: !row.seen,
  text: firstCodePoints(row.text, PREVIEW_LENGTH),
  byId: row.sentBy ?? null,
  conversationId: row.conversationId ?? null,
  channel: row.channel ?? null,
  customer: { id: row.customerId, name: row.customerName },
});

/**
 * An agent's mentions, hand-overs, failed replies and due tasks, the new ones first. A failed reply
 * or a task stays until it is dealt with. The list changes by itself at `nextDueAt`.
 */
export async function listForYou({ store }, agent) {
  const { notices } = store.read(agent.orgId);
  const fresh = [
    ...(await notices.newest(agent.id, { seen: false, limit: MAX_OF_A_KIND })),
    ...(await notices.failedReplies(agent.id, MAX_OF_A_KIND)),
    ...(await notices.dueTasks(agent.id, MAX_OF_A_KIND)),
  ].sort((a, b) => b.at - a.at);
  const seen = await notices.newest(agent.id, { seen: true, limit: MAX_SEEN });
  return {
    items: [...fresh, ...seen].map(view),
    newCount: fresh.length,
    nextDueAt: isoTime(await notices.nextDueAt(agent.id)),
  };
}
