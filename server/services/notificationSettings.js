import { fromJson, toJson } from '../repositories/rows.js';
import { changeAgent } from './agents.js';

// iOS keeps 64 pending notifications at most.
const MOST_SCHEDULED = 60;
// A phone's clock may be behind ours, and its alarm may come late.
const LATE_MS = 3_600_000;

export function changeNotifications({ store }, me, { pushEnabled, ...switches }) {
  return store.change(me.orgId, async (change) => {
    const agent = await change.agents.get(me.id);
    const changed = await changeAgent(change, agent, {
      pushEnabled: Number(pushEnabled ?? agent.pushEnabled),
      notifications: toJson({ ...fromJson(agent.notifications), ...switches }),
    });
    return change.agents.view(changed);
  });
}

/** The tasks for which an agent's device should hold a reminder. */
export async function listReminders({ store }, me) {
  const { reminders, tasks, now } = store.read(me.orgId);
  const rows = await reminders.after(me.id, now - LATE_MS, MOST_SCHEDULED);
  return { items: rows.map(tasks.view), nextCursor: null };
}
