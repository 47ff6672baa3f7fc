import * as z from 'zod';
import { channelKinds } from './channels.js';
import { optionalParameter, pageQuery, searchQuery } from './fields.js';

export const statuses = ['open', 'pending', 'closed'];
export const views = ['mine', 'unassigned', 'all'];

export const inboxQuery = pageQuery.extend({
  view: optionalParameter(z.enum(views)),
  status: optionalParameter(z.enum(statuses)),
  channel: optionalParameter(z.enum(channelKinds)),
  q: searchQuery,
});

export const isInView = (conversation, view, agent) =>
  view === 'all' || conversation.assigneeId === (view === 'mine' ? agent.id : null);

/** The count is the team's, so only the assignee's reading clears it; others only look. */
export const readingClearsUnread = (agent, conversation) =>
  conversation.assigneeId === null || conversation.assigneeId === agent.id;
