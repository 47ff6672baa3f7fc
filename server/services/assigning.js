import { mayAssign, mayManageInbox } from '../../rules/conversations.js';
import { mentionedIn } from '../../rules/notes.js';
import { conflict, forbidden, found, invalid } from '../core/errors.js';
import { recordChange } from './history.js';
import { appendNote } from './notes.js';

const UNFINISHED = ['open', 'pending', 'snoozed'];
const BATCH = 100;

const giveTo = (change, conversation, assigneeId, agentId, reason = null) =>
  recordChange(
    change,
    conversation,
    agentId,
    { type: 'assigned', assigneeId, fromId: conversation.assigneeId, reason },
    { assigneeId },
  );

async function checkAssignee({ agents }, assigneeId) {
  if (assigneeId === null) return;
  if (found(await agents.get(assigneeId)).disabledAt !== null) throw invalid('assignee_disabled');
}

export function checkLead(agent) {
  if (!mayManageInbox(agent)) throw forbidden('leads_only');
}

/** Takes, releases, hands off or reassigns a chat. Whoever loses a race is told who won it. */
export async function assign(change, agent, conversation, { assigneeId, seenAssigneeId, note }) {
  const ownerId = conversation.assigneeId;
  if (assigneeId === ownerId) return conversation;

  const isAllowed = mayAssign(agent, conversation, assigneeId);
  const isOvertaken = seenAssigneeId !== undefined && seenAssigneeId !== ownerId;
  if (ownerId !== null && (isOvertaken || (!isAllowed && assigneeId === agent.id))) {
    const { displayName } = await change.agents.get(ownerId);
    throw conflict('already_assigned', { assigneeId: ownerId, name: displayName });
  }
  if (!isAllowed) throw forbidden('assign_not_allowed');
  await checkAssignee(change, assigneeId);

  const given = await giveTo(change, conversation, assigneeId, agent.id);
  if (!note) return given;
  const team = (await change.agents.list()).filter(({ disabledAt }) => disabledAt === null);
  const written = { text: note, mentions: mentionedIn(note, team) };
  return (await appendNote(change, given, agent, written)).conversation;
}

async function moveBatch(change, fromId, ...how) {
  const filters = { assigneeId: fromId, shelves: UNFINISHED, limit: BATCH };
  const { items } = await change.conversations.page(filters);
  for (const conversation of items) await giveTo(change, conversation, ...how);
  return items.length;
}

/** Leaves unassigned every chat of a disabled agent that is not closed. */
export async function releaseChatsOf(change, agentId) {
  while ((await moveBatch(change, agentId, null, null, 'disabled')) === BATCH);
}

/** A lead moves all of an agent's unfinished chats, in batches that let other work through. */
export async function reassignChatsOf({ store }, lead, fromId, assigneeId) {
  checkLead(lead);
  found(await store.read(lead.orgId).agents.get(fromId));
  let moved = 0;
  for (let isDone = fromId === assigneeId; !isDone;) {
    const count = await store.change(lead.orgId, async (change) => {
      await checkAssignee(change, assigneeId);
      return moveBatch(change, fromId, assigneeId, lead.id, 'all');
    });
    moved += count;
    isDone = count < BATCH;
  }
  return { moved };
}

/** Unassigns a chat whose owner's access was removed or, with `orAway`, who is away. */
export async function releaseIfAbsent(change, conversation, { orAway }) {
  if (conversation.assigneeId === null) return conversation;
  const owner = await change.agents.get(conversation.assigneeId);
  if (owner.disabledAt !== null) return giveTo(change, conversation, null, null, 'disabled');
  return orAway && owner.away ? giveTo(change, conversation, null, null, 'away') : conversation;
}

/** A chat that needs an answer again keeps an owner who is there, or else goes round the team. */
export async function findOwner(change, conversation) {
  const kept = await releaseIfAbsent(change, conversation, { orAway: true });
  const nextId = kept.assigneeId === null && (await change.connections.takeTurn());
  return nextId ? giveTo(change, kept, nextId, null, 'turn') : kept;
}
