import * as z from 'zod';
import { stages } from '../../../rules/followUps.js';
import { customerRecordFields } from './customers.js';
import { id, money, record, time } from './fields.js';

export const dealSchema = record(
  {
    ...customerRecordFields,
    title: z.string(),
    amount: money,
    stage: z.enum(stages),
    expectedClose: z.iso.date().nullable(),
    ownerId: id,
  },
  'Deal',
);

export const taskSchema = record(
  {
    ...customerRecordFields,
    title: z.string(),
    dueAt: time,
    remindAt: time.nullable(),
    assigneeId: id,
    done: z.boolean(),
    doneAt: time.nullable(),
  },
  'Task',
);
