import { reminderTime } from '../../rules/followUps.js';
import { toCents } from '../../rules/money.js';
import { found, invalid } from '../core/errors.js';
import { announce, createOnce } from './records.js';

/** Work may stay with an agent who has been disabled, but cannot be given to one. */
async function checkHandOver({ agents }, field, input, current) {
  if (!input[field] || input[field] === current[field]) return;
  if (found(await agents.get(input[field])).disabledAt !== null)
    throw invalid('owner_disabled', { field });
}

async function dealColumns(change, deal, { amount, ...input }) {
  await checkHandOver(change, 'ownerId', input, deal);
  return { ...input, amountCents: amount === undefined ? deal.amountCents : toCents(amount) };
}

async function taskColumns(change, task, input) {
  await checkHandOver(change, 'assigneeId', input, task);
  const dueAt = input.dueAt ? Date.parse(input.dueAt) : task.dueAt;
  const done = input.done ?? task.done;
  return {
    ...input,
    dueAt,
    done: Number(done),
    doneAt: done ? (task.doneAt ?? change.now) : null,
    remindAt: reminderTime({ dueAt, done }, change.now),
  };
}

const adding =
  (name, columnsOf, defaultsFor) =>
  (context, agent, { customerId, clientId, ...input }) => {
    const kind = `${name}s`;
    return createOnce(context, agent, { kind, clientId }, async (change) => {
      const customer = found(await change.customers.get(customerId));
      const defaults = defaultsFor(agent);
      const columns = { ...defaults, ...(await columnsOf(change, defaults, input)) };
      const added = await change[kind].add(customer, columns);
      return { record: announce(change, name, added), isNew: true };
    });
  };

const editing =
  (name, columnsOf) =>
  ({ store }, agent, id, input) =>
    store.change(agent.orgId, async (change) => {
      const records = change[`${name}s`];
      const row = found(await records.get(id));
      return announce(change, name, await records.update(row, await columnsOf(change, row, input)));
    });

export const addDeal = adding('deal', dealColumns, ({ id }) => ({ stage: 'new', ownerId: id }));
export const editDeal = editing('deal', dealColumns);

export const addTask = adding('task', taskColumns, ({ id }) => ({ done: 0, assigneeId: id }));
export const editTask = editing('task', taskColumns);
