import * as z from 'zod';
import { clientId, id, optionalParameter, pageQuery, shortText } from './fields.js';
import { amount, typedMoney } from './money.js';

export const stages = ['new', 'negotiating', 'won', 'lost'];

const title = shortText('title_required');
const forCustomer = { customerId: id, clientId: clientId.nullish() };

const dealFields = z.object({
  title,
  amount,
  stage: z.enum(stages).optional(),
  expectedClose: z.iso.date('date_invalid').nullish(),
  ownerId: id.optional(),
});

export const newDeal = dealFields.extend(forCustomer);

export const dealChanges = dealFields.partial();

export const dealForm = (currency) => dealFields.extend({ amount: typedMoney(amount, currency) });

export const dealsQuery = pageQuery.extend({ customerId: optionalParameter(id) });

export const taskForm = z.object({
  title,
  dueAt: z.iso.datetime({ offset: true, error: 'due_required' }),
  assigneeId: id.optional(),
  done: z.boolean().optional(),
});

export const newTask = taskForm.extend(forCustomer);

export const taskChanges = taskForm.partial();

export const tasksQuery = dealsQuery.extend({
  assigneeId: optionalParameter(id),
  done: optionalParameter(z.stringbool()),
});

/** When to remind of a task that is saved at `now`: never if it is done or already past. */
export const reminderTime = ({ dueAt, done }, now) => (done || dueAt <= now ? null : dueAt);
