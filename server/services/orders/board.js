import { dayIn } from '../../../rules/days.js';

async function currentMonth({ organization, now }) {
  const { timezone } = await organization.get();
  return dayIn(now, timezone).slice(0, 'yyyy-mm'.length);
}

/** Moves the points of an order's creator. The entry is dated now, so a past month never changes. */
export async function addPoints(tx, order, delta) {
  const entry = { agentId: order.createdBy, orderId: order.id, delta };
  await tx.points.add(entry, [await currentMonth(tx), 'all']);
  tx.events.add('board.changed');
}

export async function getBoard({ store }, agent, period) {
  const scope = store.read(agent.orgId);
  const items = await scope.points.ranking(period === 'all' ? period : await currentMonth(scope));
  return { items, nextCursor: null };
}
