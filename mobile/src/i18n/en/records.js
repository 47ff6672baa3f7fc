export const editor = {
  title: 'Title',
  needsConnection: 'This needs a connection.',
  savedEarlier: 'Your first attempt was saved, without the changes you made after it.',
  gone: 'This record no longer exists',
  discardTitle: 'Discard your changes?',
  discardText: 'What you typed has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  chooseDate: 'Choose a date',
  useDate: 'Use this date',
  clearDate: 'Clear date',
};

export const contacts = {
  empty: 'No customers yet — add your first',
  search: 'Search customers',
  count_one: '{{count}} customer',
  count_other: '{{count, number}} customers',
  add: 'Add customer',
  exists: 'Customer already exists',
};

export const customer = {
  title: 'Customer',
  name: 'Name',
  phone: 'Phone',
  phoneHint: 'For another country, start with + and its code.',
  noPhone: 'No phone number',
  call: 'Call {{phone}}',
  cannotCall: 'This device cannot make calls',
  source: 'How they made contact',
  sources: {
    phone_call: 'Phone call',
    walk_in: 'Walk-in',
    own_facebook: 'Own Facebook',
    own_telegram: 'Own Telegram',
    own_tiktok: 'Own TikTok',
  },
  chats: 'Conversations',
  noChats: 'No conversations yet',
  startChat: 'Start a WhatsApp chat',
  notLoaded: 'Not loaded yet',
  showMore: 'Show more',
  edit: 'Edit customer',
  merge: 'Merge',
  mergeText:
    'Merge {{name}} into {{survivor}}? All conversations, deals, tasks and orders move there, and {{survivor}} keeps their name. This cannot be undone.',
  askLead:
    '{{name}} already has this number. If they are the same person, ask a lead to merge them.',
  delete: 'Delete customer',
  cannotDelete: 'Delete is not available',
  deleteTitle: 'Delete {{name}}?',
  deleteText: 'Their deals and tasks are deleted too. This cannot be undone.',
  confirmDelete: 'Delete',
  deleted: 'Customer deleted',
};

export const deal = {
  section: 'Deals',
  none: 'No deals yet',
  add: 'Add deal',
  edit: 'Edit deal',
  amount: 'Amount ({{currency}})',
  stage: 'Stage',
  stages: { new: 'New', negotiating: 'Negotiating', won: 'Won', lost: 'Lost' },
  expectedClose: 'Expected close date',
};

export const task = {
  section: 'Tasks',
  none: 'No tasks yet',
  add: 'Add task',
  edit: 'Edit task',
  due: 'Due',
  reminder: 'The assignee is reminded at this time.',
  past: 'This time has passed, so there will be no reminder.',
  assignee: 'Assignee',
  done: 'Done',
  overdue: 'Overdue',
};

export const orders = {
  empty: 'No orders yet',
  emptyHint: 'Record one from a conversation or a customer’s page.',
  title: 'Order',
  new: 'New order',
  record: 'Record order',
  saved: 'Order saved',
  statuses: { active: 'Active', cancelled: 'Cancelled' },
  sources: { chat: 'Chat', outside: 'Outside' },
  items: 'Items',
  item: 'Item {{number}}',
  itemName: 'Item name',
  qty: 'Quantity',
  unitPrice: 'Unit price ({{currency}})',
  addItem: 'Add item',
  removeItem: 'Remove item {{number}}',
  deliveryNote: 'Delivery note',
  total: 'Total',
  points: 'Points',
  pointsRemoved: 'Removed from the Board',
  createdBy: 'Created by {{name}}',
  cancelledBy: 'Cancelled by {{name}}',
  openChat: 'Open conversation',
  cancel: 'Cancel order',
  cancelTitle: 'Cancel this order?',
  cancelText: 'Its points are removed from the Board. This cannot be undone.',
  keep: 'Keep order',
};

export const board = {
  rule: '1 point for every {{unit}} ordered',
  period: 'Period',
  periods: { month: 'This month', all: 'All time' },
  empty: { month: 'No points yet this month', all: 'No points yet' },
  standing: 'Rank {{rank}}, {{name}}, {{points}} points',
  you: 'You',
};
