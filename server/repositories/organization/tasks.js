import { customerRecords } from '../customerRecords.js';
import { isoTime } from '../rows.js';

const view = (task) => ({
  title: task.title,
  dueAt: isoTime(task.dueAt),
  remindAt: isoTime(task.remindAt),
  assigneeId: task.assigneeId,
  done: Boolean(task.done),
  doneAt: isoTime(task.doneAt),
});

export default function tasks(scope) {
  return customerRecords(scope, 'tasks', { sortedBy: 'dueAt', order: 'asc', view });
}
