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
  deleteNeedsConnection: 'Deleting a customer needs a connection',
  deleteTitle: 'Delete {{name}}?',
  deleteText: 'Their deals and tasks are deleted too. This cannot be undone.',
  confirmDelete: 'Delete',
  deleted: 'Customer deleted',
};
