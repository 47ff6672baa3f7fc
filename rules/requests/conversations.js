import * as z from 'zod';
import { channelKinds } from '../channels.js';
import { needsFilters, sorts, statuses, statusFilters, views } from '../conversations.js';
import { id, optionalParameter, pageQuery, searchQuery } from '../fields.js';
import { noteText } from '../notes.js';

export const countsQuery = z.object({
  status: optionalParameter(z.enum(Object.keys(statusFilters))),
  channel: optionalParameter(z.enum(channelKinds)),
  labelId: optionalParameter(id),
  needs: optionalParameter(z.enum(needsFilters)),
  view: optionalParameter(z.enum(views)),
  assigneeId: optionalParameter(id),
});

export const inboxQuery = pageQuery.extend({
  ...countsQuery.shape,
  sort: optionalParameter(z.enum(sorts)),
  q: searchQuery,
});

/** `seenAssigneeId` is the owner that the sender saw, so that a lead too can lose a race. */
export const conversationChanges = z
  .object({
    assigneeId: id.nullable().optional(),
    seenAssigneeId: id.nullable().optional(),
    note: noteText.optional(),
    status: z.enum(statuses).optional(),
    snooze: z.object({ until: z.iso.datetime({ offset: true }).nullable() }).optional(),
    spam: z.boolean().optional(),
    seenSeq: z.int().min(0).nullable().optional(),
  })
  .refine(
    ({ status, snooze, spam }) => [status, snooze, spam].filter((x) => x !== undefined).length < 2,
    'give only one of status, snooze and spam',
  )
  .refine(
    ({ note, assigneeId }) => note === undefined || assigneeId !== undefined,
    'a note goes with an assigneeId',
  );
