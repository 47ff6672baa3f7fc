export const needs = {
  title: 'What needs the team',
  names: {
    waiting: 'Waiting',
    late: 'Late',
    unread: 'Unread',
    notSent: 'Not sent',
    mention: 'Mentions',
  },
  empty: {
    waiting: 'Nobody is waiting',
    late: 'Nobody has waited too long',
    unread: 'Everything is read',
    notSent: 'No reply has failed',
    mention: 'No new mentions',
    mine: 'Nothing is assigned to you',
    unassigned: 'Every conversation has an assignee',
  },
};

export const triage = {
  close: 'Close',
  closeChat: 'Close conversation',
  sendAndClose: 'Send and close',
  closed: 'Closed: {{name}}',
  undo: 'Undo',
  spamIsSilent: 'This is marked as spam. If they answer, nobody will be told.',
  letBackIn: 'Unmark',
  presence: { on: 'On', alerts: 'On, by phone alerts', away: 'Away', off: 'Offline' },
  waitingFor: '{{amount}} waiting',
};

export const selection = {
  start: 'Select conversations',
  end: 'Stop selecting',
  all: 'Select all shown',
  count: '{{amount}} selected',
  actions: { assign: 'Assign', label: 'Label', snooze: 'Snooze', close: 'Close' },
  done: {
    assign: '{{count}} assigned',
    label: '{{count}} relabelled',
    snooze: '{{count}} snoozed',
    close: '{{count}} closed',
  },
  refused: '{{done}}, {{amount}} left unchanged',
};

export const forYou = {
  title: 'For you',
  withCount: 'For you, {{amount}} new',
  empty: 'Nothing for you',
  emptyHint: 'Mentions, hand-overs, failed replies and due tasks appear here.',
  markAllSeen: 'Mark mentions and hand-overs as seen',
  late_one: '{{count}} conversation is late',
  late_other: '{{count}} conversations are late',
  kinds: {
    mention: '{{actor}} mentioned you in the conversation with {{name}}',
    handover: '{{actor}} gave you the conversation with {{name}}',
    notSent: 'Your reply to {{name}} failed',
    task: 'A task for {{name}}',
  },
  states: { mention: 'New', handover: 'New', notSent: 'Not sent', task: 'Due' },
};

export const hours = {
  title: 'Opening hours',
  meaning: 'With holidays, the away reply and the time to answer',
  saved: 'Opening hours saved',
  weekly: 'Weekly hours',
  weeklyMeaning: 'Without them the shop is always open, except on holidays',
  days: {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  },
  closed: 'Closed',
  from: 'Opens',
  to: 'Closes',
  nextDay: 'The next day',
  addSpan: 'Add hours on {{day}}',
  removeSpan: 'Remove these hours on {{day}}',
  copyMonday: 'Use these hours every day',
  holidays: 'Holidays',
  closedOn: 'Closed all day on',
  addHoliday: 'Add holiday',
  removeHoliday: 'Remove {{day}}',
  awayReply: 'Away reply',
  awayReplyMeaning: 'Sent once to each customer who writes while you are closed',
  awayText: 'What customers get',
  suggestedReply: 'This is an automatic reply. We are closed now and will answer when we open.',
  answerWithin: 'Time to answer',
  answerWithinMeaning:
    'A longer wait within opening hours marks the conversation late, and leads are told.',
  noLimit: 'None',
  minutes: '{{amount}} min',
  hours: '{{amount}} h',
  turns: 'Who takes turns',
};

export const panes = {
  details: 'Details',
  lower: 'Show the whole conversation',
  raise: 'Show the details again',
  chooseCustomer: 'Choose a customer',
  chooseOrder: 'Choose an order',
};

export const tables = { source: 'Source', items: 'Items', saved: 'Saved' };

export const shortcuts = {
  title: 'Keyboard shortcuts',
  singleKeys: 'One-key shortcuts',
  singleKeysMeaning: 'They work while no text box has the cursor',
  names: {
    next: 'Next conversation',
    previous: 'Previous conversation',
    search: 'Search',
    reply: 'Reply',
    note: 'Write a note',
    assign: 'Assign',
    close: 'Close and go to the next waiting',
    sendAndClose: 'Send and close',
    leaveField: 'Leave a text box',
    help: 'This list',
  },
};
