import { reasonToNotify, wantsToHear } from '../../../rules/notifications.js';
import { fetchReminders } from '../redux/endpoints/notifications';
import { selectMe } from '../redux/session';
import { oneAtATime } from './oneAtATime';
import { reminderNotification } from './wording';

/** Keeps the device's scheduled reminders equal to the agent's open tasks. */
export function createReminders({ dispatch, getState }, gateway) {
  let taskIds = [];
  let scheduled = null;
  const me = () => selectMe(getState());

  const refresh = oneAtATime(async () => {
    if (!me()) return;
    const { id } = me();
    const tasks = wantsToHear(me(), 'reminder') ? await dispatch(fetchReminders()) : [];
    // Offline, what is scheduled stays, and the next catch-up asks again.
    if (!tasks || me()?.id !== id) return;

    const wanted = tasks.filter((task) => reasonToNotify(me(), { task }));
    const notifications = wanted.map((task) => reminderNotification(me(), task));
    taskIds = wanted.map((task) => task.id);
    if (JSON.stringify(notifications) === scheduled) return;
    await gateway.schedule(notifications);
    scheduled = JSON.stringify(notifications);
  });

  return {
    refresh,

    reset() {
      [taskIds, scheduled] = [[], null];
    },

    /** Follows a task that was saved or deleted. A catch-up ends with a refresh of its own. */
    async noteTask(task, { isCatchUp }) {
      const isMine = task.assigneeId === me().id;
      if (!isCatchUp && (isMine || taskIds.includes(task.id))) refresh();
      for (const { id, data } of await gateway.shown()) {
        const isStillDue = isMine && !task.done && task.dueAt === data.task?.dueAt;
        if (data.task?.id === task.id && !isStillDue) await gateway.clear(id);
      }
    },
  };
}
