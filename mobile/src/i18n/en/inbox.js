export const inbox = {
  search: 'Search by name or phone',
  empty: 'No conversations yet',
  emptyHint: 'Messages from your customers appear here as they arrive.',
  allDone: 'All caught up',
  allDoneHint: 'To see closed and snoozed conversations, change the status at the top.',
  choose: 'Choose a conversation',
  unread: '{{count}} unread',
  draft: 'Draft',
  notSent: 'Not sent',
  assignedTo: 'Assigned to {{name}}',
  views: { mine: 'Mine', unassigned: 'Unassigned', all: 'All' },
  statuses: {
    active: 'Active',
    open: 'Open',
    pending: 'Pending',
    snoozed: 'Snoozed',
    closed: 'Closed',
    spam: 'Spam',
    any: 'Any status',
  },
  waiting: {
    now: 'Waiting',
    minutes: 'Waiting {{amount}} min',
    hours: 'Waiting {{amount}} h',
    days: 'Waiting {{amount}} d',
  },
};

export const filters = {
  title: 'Filter and sort',
  view: 'Whose conversations',
  status: 'Show',
  activeMeaning: 'Open and Pending, without the snoozed',
  any: 'Any',
  clear: 'Clear filters',
  remove: 'Remove filter: {{name}}',
  groups: { sort: 'Sort by', channel: 'Channel', labelId: 'Label', assigneeId: 'Assignee' },
  sorts: { latest: 'Latest', waiting: 'Longest waiting' },
};

export const conversation = {
  customerPage: 'Customer page of {{name}}',
  newOrder: 'New order',
  more: 'Conversation options',
  newMessages: 'New messages',
  toNewest: 'Go to the newest',
  markUnread: 'Mark unread',
  markSpam: 'Mark as spam',
  spamMeaning: 'Stays closed and silent, whatever they write',
  notSpam: 'Not spam',
};

export const composer = {
  label: 'Message',
  placeholder: 'Reply (/ for saved)',
  send: 'Send',
  kind: 'What to write',
  kinds: { message: 'Reply', note: 'Note' },
  noteLabel: 'Note for the team',
  notePlaceholder: 'Note (@ to mention)',
  addNote: 'Add note',
  colleaguesChat: '{{name}} has this conversation',
  ownerStays: 'Your reply goes to the customer, and the conversation stays with {{name}}.',
  sendReply: 'Send reply',
};

export const presence = {
  viewing: '{{name}} is viewing',
  viewingWithOthers: '{{name}} +{{others}} are viewing',
  typing: '{{name}} is typing…',
  typingWithOthers: '{{name}} +{{others}} are typing…',
};

export const notes = { title: 'Note · the customer cannot see this', mentionsYou: 'Mentions you' };

export const held = {
  reason: '{{name}} replied first, so yours has not been sent.',
  sendAnyway: 'Send anyway',
  discard: 'Discard',
  notice: 'Your reply to {{name}} was not sent: a colleague replied first.',
  aCustomer: 'a customer',
  review: 'Review',
};

export const history = {
  colleague: 'A colleague',
  took: '{{actor}} took this conversation',
  tookOver: '{{actor}} took over from {{former}}',
  handedOff: '{{actor}} handed this to {{assignee}}',
  assigned: '{{actor}} assigned this to {{assignee}}',
  released: '{{actor}} released this conversation',
  unassigned: '{{actor}} unassigned {{former}}',
  turn: 'Assigned to {{assignee}} by round-robin',
  away: 'Unassigned, as {{former}} is away',
  disabled: 'Unassigned, as {{former}} no longer has access',
  open: '{{actor}} reopened this conversation',
  pending: '{{actor}} set this to Pending',
  closed: '{{actor}} closed this conversation',
  reopened: 'Reopened by the customer',
  snoozed: '{{actor}} snoozed this until the customer writes',
  snoozedUntil: '{{actor}} snoozed this until {{until}}',
  undelivered: 'Reopened because a reply failed',
  woke: 'The snooze ended',
  spam: '{{actor}} marked this as spam',
  notSpam: '{{actor}} marked this as not spam',
};

export const assign = {
  title: 'Assign',
  take: 'Take',
  me: '{{name}} (you)',
  note: 'Note (optional)',
  handOff: 'Hand off',
  ownerOrLead: 'Only its assignee or a lead can reassign this conversation.',
  takeFirst: 'Take this conversation first to hand it to a colleague.',
};

export const status = {
  title: 'Status',
  meanings: {
    open: 'Needs the team',
    pending: 'Waiting for the customer',
    closed: 'Done; opens again if the customer writes',
  },
};

export const snooze = {
  title: 'Snooze',
  meaning: 'Out of the list until later, or until the customer writes',
  until: 'Until {{time}}',
  untilReply: 'Until the customer writes',
  other: 'Another time',
  times: {
    hour: 'For an hour',
    later: 'For 3 hours',
    tomorrow: 'Until tomorrow',
    nextWeek: 'Until next week',
  },
};

export const labels = {
  title: 'Labels',
  one: 'Label',
  done: 'Done',
  empty: 'No labels yet',
  emptyHint: 'Labels sort conversations into groups, such as Wholesale or Complaint.',
  askLead: 'A lead can add labels in Settings.',
  add: 'Add label',
  edit: 'Edit label',
  name: 'Name',
  tone: 'Colour',
  tones: { cyan: 'Blue', green: 'Green', orange: 'Orange', rose: 'Pink', grey: 'Grey' },
  deleteText: 'It is taken off every conversation that has it.',
};

export const savedReplies = {
  title: 'Saved replies',
  empty: 'No saved replies yet',
  emptyHint: 'Save an answer once, and the whole team finds it by typing / in a reply.',
  add: 'Add saved reply',
  edit: 'Edit saved reply',
  shortcut: 'Shortcut',
  shortcutHint: 'One word, typed after / in a reply',
  text: 'Text',
  textHint: '{{slot}} becomes the name of the customer',
  deleteText: 'Nobody on the team will find it any more.',
};

export const entry = {
  delete: 'Delete',
  deleteTitle: 'Delete “{{name}}”?',
};

export const teamwork = {
  title: 'Inbox',
  away: 'Away',
  awayMeaning: 'New and reopened conversations go to the others',
  youAreAway: 'You are away.',
  imBack: 'I am back',
  roundRobin: 'Round-robin',
  roundRobinMeaning: 'Share new conversations among agents who are connected and not away',
  reassign: 'Reassign conversations',
  reassignFrom: 'Whose conversations?',
  reassignTo: 'Give the conversations of {{name}} to',
  nobodyHasChats: 'Nobody has a conversation that is not closed.',
  chats_one: '{{count}} conversation',
  chats_other: '{{count}} conversations',
  move: 'Reassign',
  moved_one: '{{count}} conversation reassigned',
  moved_other: '{{count}} conversations reassigned',
};
