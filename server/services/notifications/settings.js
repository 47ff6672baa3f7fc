import { REMINDER_LATE_MS } from '../../../rules/notifications.js';
import { fromJson, toJson } from '../../repositories/rows.js';
import { saveAgent } from '../agents/agents.js';

// iOS keeps 64 pending notifications at most.
const MAX_SCHEDULED = 60;
const MAX_LATE = 10;

export function saveNotifications({ store }, me, { pushEnabled, ...switches }) {
  return store.transaction(me.orgId, async (tx) => {
    const agent = await tx.agents.get(me.id);
    const changed = await saveAgent(tx, agent, {
      pushEnabled: Number(pushEnabled ?? agent.pushEnabled),
      notifications: toJson({ ...fromJson(agent.notifications), ...switches }),
    });
    return tx.agents.view(changed);
  });
}

/** The tasks for which an agent's device should hold a reminder, or show one that it missed. */
export async function listReminders({ store }, me) {
  const { reminders, tasks, now } = store.read(me.orgId);
  const late = await reminders.between(me.id, now - REMINDER_LATE_MS, now, MAX_LATE);
  const coming = await reminders.after(me.id, now, MAX_SCHEDULED);
  return { items: [...late.reverse(), ...coming].map(tasks.view), nextCursor: null };
}
