import { REMINDER_LATE_MS } from '../../rules/notifications.js';
import { fromJson, toJson } from '../repositories/rows.js';
import { changeAgent } from './agents.js';

// iOS keeps 64 pending notifications at most.
const MOST_SCHEDULED = 60;
const MOST_LATE = 10;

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

/** The tasks for which an agent's device should hold a reminder, or show one that it missed. */
export async function listReminders({ store }, me) {
  const { reminders, tasks, now } = store.read(me.orgId);
  const late = await reminders.between(me.id, now - REMINDER_LATE_MS, now, MOST_LATE);
  const coming = await reminders.after(me.id, now, MOST_SCHEDULED);
  return { items: [...late.reverse(), ...coming].map(tasks.view), nextCursor: null };
}
