import { fromJson } from '../../repositories/rows.js';
import { giveTo } from './assignment.js';
import { teamNow, withWaitingCounts } from './availability.js';

/** Nobody is dealt from the backlog beyond this many waiting chats, so latecomers get their share. */
const HAND = 3;
const LOOKED_AT = 50;

/** Who gets which unassigned chat: the longest wait first, each to whoever has the fewest waiting. */
async function planDeals(scope) {
  const chats = await scope.waitingChats.unassigned(LOOKED_AT);
  if (chats.length === 0) return [];
  const available = (await teamNow(scope)).filter(({ isDealtTo }) => isDealtTo);
  const team = await withWaitingCounts(scope, available);

  return chats.flatMap(({ id, release }) => {
    // A chat does not go back to the agent that a person has just taken it from.
    const formerId = fromJson(release)?.fromId;
    const [agent] = team
      .filter(({ id: agentId, waiting }) => waiting < HAND && agentId !== formerId)
      .sort((a, b) => a.waiting - b.waiting);
    if (!agent) return [];
    agent.waiting += 1;
    return { id, agentId: agent.id };
  });
}

/** Deals out waiting chats that came while nobody was on, a few at a time as agents answer. */
export async function dealBacklog({ store }, shop) {
  if (!shop.roundRobin || (await planDeals(store.read(shop.id))).length === 0) return;
  await store.transaction(shop.id, async (tx) => {
    for (const { id, agentId } of await planDeals(tx)) {
      await giveTo(tx, await tx.conversations.get(id), agentId, null, 'backlog');
    }
  });
}
