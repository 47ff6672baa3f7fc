import { reasonToNotify, REMINDER_LATE_MS, wantsToHear } from '../../../rules/notifications.js';
import { timings } from '../device/timings';
import { selectIsLive } from '../redux/connection';
import { fetchReminders } from '../redux/endpoints/notifications';
import { pushDeviceChanged, selectPushDevice } from '../redux/pushDevice';
import { selectMe } from '../redux/session';
import { oneAtATime } from './oneAtATime';
import { reminderNotification } from './wording';

// A second early, since a phone cannot schedule anything that near.
const isDue = (at) => at < Date.now() + 1000;

/**
 * Keeps the device's scheduled reminders equal to the agent's open tasks, and shows those whose time
 * it has missed. `reminded` holds the time of each one that was shown, or that the system will show.
 */
export function createReminders({ dispatch, getState }, gateway) {
  let taskIds = [];
  let scheduled = null;
  let retry = null;
  const me = () => selectMe(getState());
  const reminded = () => selectPushDevice(getState()).reminded;

  function remember(times) {
    if (JSON.stringify(times) !== JSON.stringify(reminded()))
      dispatch(pushDeviceChanged({ reminded: times }));
  }

  const noteShown = (id, at) => remember({ ...reminded(), [id]: at });

  function noteSchedule(kept) {
    const past = Object.entries(reminded()).filter(
      ([, at]) => isDue(at) && at > Date.now() - 2 * REMINDER_LATE_MS,
    );
    remember(Object.fromEntries([...past, ...kept.map(({ id, at }) => [id, at])]));
  }

  async function showMissed(notifications) {
    if ((await gateway.permission()) !== 'granted') return;
    for (const notification of notifications) {
      const { id, at } = notification;
      if (!isDue(at) || id in reminded()) continue;
      await gateway.show(notification);
      noteShown(id, at);
    }
  }

  const refresh = oneAtATime(async () => {
    clearTimeout(retry);
    if (!me()) return noteSchedule([]);
    const { id } = me();
    const tasks = wantsToHear(me(), 'reminder') ? await dispatch(fetchReminders()) : [];
    // What is scheduled stays. With no socket, the next catch-up asks again.
    if (!tasks && selectIsLive(getState())) retry = setTimeout(refresh, timings.longestWaitMs);
    if (!tasks || me()?.id !== id) return;

    const wanted = tasks.filter((task) => reasonToNotify(me(), { task }));
    const notifications = wanted.map((task) => reminderNotification(me(), task));
    taskIds = wanted.map((task) => task.id);
    if (JSON.stringify(notifications) !== scheduled) {
      noteSchedule(await gateway.schedule(notifications));
      scheduled = JSON.stringify(notifications);
    }
    await showMissed(notifications);
  });

  return {
    refresh,
    noteShown,

    reset() {
      clearTimeout(retry);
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
