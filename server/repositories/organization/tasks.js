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

const narrow = (query, { dueFrom, dueBefore, ...equal }) => [
  query
    .$if(dueFrom !== undefined, (rows) => rows.where('dueAt', '>=', dueFrom))
    .$if(dueBefore !== undefined, (rows) => rows.where('dueAt', '<', dueBefore)),
  equal,
];

export default function tasks(scope) {
  return customerRecords(scope, 'tasks', { sortedBy: 'dueAt', order: 'asc', view, narrow });
}
