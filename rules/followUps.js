import * as z from 'zod';
import { clientId, id, optionalParameter, pageQuery, shortText } from './fields.js';
import { amount, typedMoney } from './money.js';

export const openStages = ['new', 'negotiating'];
export const stages = [...openStages, 'won', 'lost'];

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

const ofCustomer = pageQuery.extend({ customerId: optionalParameter(id) });

export const dealsQuery = ofCustomer.extend({ stage: optionalParameter(z.enum(stages)) });

export const taskForm = z.object({
  title,
  dueAt: z.iso.datetime({ offset: true, error: 'due_required' }),
  assigneeId: id.optional(),
  done: z.boolean().optional(),
});

export const newTask = taskForm.extend(forCustomer);

export const taskChanges = taskForm.partial();

const moment = optionalParameter(z.iso.datetime({ offset: true }).transform(Date.parse));

export const tasksQuery = ofCustomer.extend({
  dueFrom: moment,
  dueBefore: moment,
  order: optionalParameter(z.enum(['asc', 'desc'])),
  assigneeId: optionalParameter(id),
  done: optionalParameter(z.stringbool()),
});

/** When to remind of a task that is saved at `now`: never if it is done or already past. */
export const reminderTime = ({ dueAt, done }, now) => (done || dueAt <= now ? null : dueAt);
