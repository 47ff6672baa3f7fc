export const conversation = {
  earlierNotHere: 'Earlier messages are not on this device. They load when you are back online.',
  sameNumber: '{{name}} has this number too. It may have a new holder.',
  samePerson: 'Are they the same person?',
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
  shortcutQuestion: 'Send “{{text}}” to the customer?',
  shortcutText: 'It looks like the shortcut of a saved reply, and would arrive exactly as typed.',
  sendAsTyped: 'Send as typed',
  label: 'Message',
  placeholder: 'Reply…',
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
  notice: 'Your reply to {{name}} was not sent: a colleague got there first.',
  aCustomer: 'a customer',
  review: 'Review',
};

export const history = {
  resent: 'A reply that failed here was sent again below',
  discarded: 'A reply was discarded',
  colleague: 'A colleague',
  newNumber: 'The customer changed their number; their two chats were joined',
  took: '{{actor}} took this conversation',
  tookOver: '{{actor}} took over from {{former}}',
  handedOff: '{{actor}} handed this to {{assignee}}',
  assigned: '{{actor}} assigned this to {{assignee}}',
  released: '{{actor}} released this conversation',
  unassigned: '{{actor}} unassigned {{former}}',
  backlog: 'Assigned to {{assignee}} by round-robin, from the backlog',
  late: 'Late: no answer within {{minutes}} min',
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
