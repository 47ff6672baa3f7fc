export const statuses = ['open', 'pending', 'closed'];
export const views = ['mine', 'unassigned', 'all'];
export const sorts = ['latest', 'waiting'];

/** What a chat may need from the team. `mention` is one that the asking agent has not seen. */
export const needsFilters = ['waiting', 'late', 'unread', 'notSent', 'mention'];

/** A list of waiting chats always starts with the longest wait. */
export const sortOf = ({ needs, sort = 'latest' }) =>
  needs === 'waiting' || needs === 'late' ? 'waiting' : sort;

/** Every chat is on one shelf. A snoozed chat's status is Pending, and spam's is Closed. */
export const shelves = [...statuses, 'snoozed', 'spam'];

export function shelfOf({ status, snoozed, spam }) {
  if (spam) return 'spam';
  return snoozed ? 'snoozed' : status;
}

/** The shelves that each value of the status filter shows. */
export const statusFilters = {
  active: ['open', 'pending'],
  open: ['open'],
  pending: ['pending', 'snoozed'],
  snoozed: ['snoozed'],
  closed: ['closed', 'spam'],
  spam: ['spam'],
};

export const shelvesFor = (status) => statusFilters[status] ?? shelves;

/** A chat waits from its oldest unanswered message, except while it is closed, snoozed or spam. */
export const waitingSinceOf = (chat) =>
  statusFilters.active.includes(shelfOf(chat)) ? (chat.unansweredSince ?? null) : null;

/** Of a stored chat: whether its present wait has been found longer than the time to answer. */
export const isLate = ({ waitingSince, lateWaitSince }) =>
  Boolean(waitingSince) && waitingSince === lateWaitSince;

/** Rises from the longest wait to the shortest, then through the other chats, latest first. */
export const waitRankOf = (waitingSinceMs, lastMessageAtMs) =>
  waitingSinceMs ?? Number.MAX_SAFE_INTEGER - lastMessageAtMs;

/** Whose chats a list shows: an agent's id, null for the unassigned, undefined for everyone's. */
export function assigneeShown({ view, assigneeId }, agent) {
  if (view === 'mine') return agent.id;
  return view === 'unassigned' ? null : assigneeId;
}

/** The count is the team's, so only the assignee's reading clears it; others only look. */
export const readingClearsUnread = (agent, conversation) =>
  conversation.assigneeId === null || conversation.assigneeId === agent.id;

export const isColleaguesChat = (agent, conversation) => !readingClearsUnread(agent, conversation);
