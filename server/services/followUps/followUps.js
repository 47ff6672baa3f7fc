import { reminderTime } from '../../../rules/followUps.js';
import { toCents } from '../../../rules/money.js';
import { found, invalid } from '../../core/errors.js';
import { announce, createOnce, unerasedCustomer } from '../shared/records.js';

/** Work may stay with an agent who has been disabled, but cannot be given to one. */
async function checkHandOver({ agents }, field, input, current) {
  if (!input[field] || input[field] === current[field]) return;
  if (found(await agents.get(input[field])).disabledAt !== null)
    throw invalid('owner_disabled', { field });
}

async function dealColumns(tx, deal, { amount, ...input }) {
  await checkHandOver(tx, 'ownerId', input, deal);
  return { ...input, amountCents: amount === undefined ? deal.amountCents : toCents(amount) };
}

async function taskColumns(tx, task, input) {
  await checkHandOver(tx, 'assigneeId', input, task);
  const dueAt = input.dueAt ? Date.parse(input.dueAt) : task.dueAt;
  const done = input.done ?? task.done;
  // A reminder that is due but not yet had outlasts an edit that leaves its time and person alone.
  const isSameReminder =
    dueAt === task.dueAt &&
    !done &&
    !task.done &&
    (input.assigneeId ?? task.assigneeId) === task.assigneeId;
  return {
    ...input,
    dueAt,
    done: Number(done),
    doneAt: done ? (task.doneAt ?? tx.now) : null,
    remindAt: isSameReminder ? task.remindAt : reminderTime({ dueAt, done }, tx.now),
  };
}

const adding =
  (name, columnsOf, defaultsFor) =>
  (context, agent, { customerId, clientId, ...input }) => {
    const kind = `${name}s`;
    return createOnce(context, agent, { kind, clientId }, async (tx) => {
      const customer = await unerasedCustomer(tx, customerId);
      const defaults = defaultsFor(agent);
      const columns = { ...defaults, ...(await columnsOf(tx, defaults, input)) };
      const added = await tx[kind].add(customer, columns);
      return { record: announce(tx, name, added), isNew: true };
    });
  };

const editing =
  (name, columnsOf) =>
  ({ store }, agent, id, input) =>
    store.transaction(agent.orgId, async (tx) => {
      const records = tx[`${name}s`];
      const row = found(await records.get(id));
      return announce(tx, name, await records.update(row, await columnsOf(tx, row, input)));
    });

export const addDeal = adding('deal', dealColumns, ({ id }) => ({ stage: 'new', ownerId: id }));
export const editDeal = editing('deal', dealColumns);

export const addTask = adding('task', taskColumns, ({ id }) => ({ done: 0, assigneeId: id }));
export const editTask = editing('task', taskColumns);
