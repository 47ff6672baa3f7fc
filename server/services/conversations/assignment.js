import { requireLead } from '../shared/permissions.js';
import { mayAssign } from '../../../rules/permissions.js';
import { mentionedIn } from '../../../rules/notes.js';
import { conflict, forbidden, found, invalid } from '../../core/errors.js';
import { recordActivity } from './activity.js';
import { takeTurn } from './availability.js';
import { appendNote } from './notes.js';

const UNFINISHED = ['open', 'pending', 'snoozed'];
const BATCH = 100;

export const giveTo = (tx, conversation, assigneeId, agentId, reason = null) =>
  recordActivity(
    tx,
    conversation,
    agentId,
    { type: 'assigned', assigneeId, fromId: conversation.assigneeId, reason },
    { assigneeId },
  );

async function checkAssignee({ agents }, assigneeId) {
  if (assigneeId === null) return;
  if (found(await agents.get(assigneeId)).disabledAt !== null) throw invalid('assignee_disabled');
}

async function leaveNote(tx, agent, conversation, text, alsoTold) {
  const team = (await tx.agents.list()).filter(({ disabledAt }) => disabledAt === null);
  const mentions = [...mentionedIn(text, team), ...(alsoTold ? [alsoTold] : [])];
  return (await appendNote(tx, conversation, agent, { text, mentions })).conversation;
}

/** Somebody else gave the chat to that colleague a moment earlier, or this request is a repeat. */
async function noteForOwner(tx, agent, conversation, text) {
  const { id, assignedSeq, assigneeId } = conversation;
  const { items: latest } = await tx.messages.page(id, { limit: 20 });
  const isRepeat = latest.some(
    (note) => note.seq > assignedSeq && note.sentBy === agent.id && note.text === text,
  );
  return isRepeat ? conversation : leaveNote(tx, agent, conversation, text, assigneeId);
}

/** Takes, releases, hands off or reassigns a chat. Whoever loses a race is told who won it. */
export async function assign(tx, agent, conversation, { assigneeId, seenAssigneeId, note }) {
  const ownerId = conversation.assigneeId;
  if (assigneeId === ownerId)
    return note ? noteForOwner(tx, agent, conversation, note) : conversation;

  const isAllowed = mayAssign(agent, conversation, assigneeId);
  const isOvertaken = seenAssigneeId !== undefined && seenAssigneeId !== ownerId;
  if (ownerId !== null && (isOvertaken || (!isAllowed && assigneeId === agent.id))) {
    const { displayName } = await tx.agents.get(ownerId);
    throw conflict('already_assigned', { assigneeId: ownerId, name: displayName });
  }
  if (!isAllowed) throw forbidden('assign_not_allowed');
  await checkAssignee(tx, assigneeId);

  const given = await giveTo(tx, conversation, assigneeId, agent.id);
  return note ? leaveNote(tx, agent, given, note) : given;
}

async function moveBatch(tx, fromId, ...how) {
  const filters = { assigneeId: fromId, shelves: UNFINISHED, limit: BATCH };
  const { items } = await tx.conversations.page(filters);
  for (const conversation of items) await giveTo(tx, conversation, ...how);
  return items.length;
}

/** Gives a disabled agent's chats that are not closed to `heirId`, or leaves them unassigned. */
export async function releaseChatsOf(tx, agentId, heirId = null, byId = null) {
  const how = heirId ? [heirId, byId, 'all'] : [null, null, 'disabled'];
  while ((await moveBatch(tx, agentId, ...how)) === BATCH);
}

/** A lead moves all of an agent's unfinished chats, in batches that let other work through. */
export async function reassignChatsOf({ store }, lead, fromId, assigneeId) {
  requireLead(lead);
  found(await store.read(lead.orgId).agents.get(fromId));
  let moved = 0;
  for (let isDone = fromId === assigneeId; !isDone;) {
    const count = await store.transaction(lead.orgId, async (tx) => {
      await checkAssignee(tx, assigneeId);
      return moveBatch(tx, fromId, assigneeId, lead.id, 'all');
    });
    moved += count;
    isDone = count < BATCH;
  }
  return { moved };
}

/** Unassigns a chat whose owner's access was removed or, with `orAway`, who is away. */
export async function releaseIfAbsent(tx, conversation, { orAway }) {
  if (conversation.assigneeId === null) return conversation;
  const owner = await tx.agents.get(conversation.assigneeId);
  if (owner.disabledAt !== null) return giveTo(tx, conversation, null, null, 'disabled');
  return orAway && owner.away ? giveTo(tx, conversation, null, null, 'away') : conversation;
}

/** A chat that needs an answer again keeps an owner who is there, or else goes round the team. */
export async function findOwner(tx, conversation) {
  const kept = await releaseIfAbsent(tx, conversation, { orAway: true });
  const nextId = kept.assigneeId === null && (await takeTurn(tx));
  return nextId ? giveTo(tx, kept, nextId, null, 'turn') : kept;
}
