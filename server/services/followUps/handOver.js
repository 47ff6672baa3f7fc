import { isLead } from '../../../rules/permissions.js';
import { announce } from '../shared/records.js';

const BATCH = 100;

/** Gives a disabled agent's open tasks to `heirId`, or else to a lead if there is one at work. */
export async function handOverTasks(tx, fromId, heirId) {
  const isActiveLead = (agent) => isLead(agent) && agent.disabledAt === null;
  const assigneeId = heirId ?? (await tx.agents.list()).find(isActiveLead)?.id;
  if (!assigneeId) return;
  for (let count = BATCH; count === BATCH;) {
    const { items } = await tx.tasks.page({ assigneeId: fromId, done: 0, limit: BATCH });
    for (const task of items) announce(tx, 'task', await tx.tasks.update(task, { assigneeId }));
    count = items.length;
  }
}
