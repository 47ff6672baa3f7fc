export const inbox = {
  search: 'Search by name or phone',
  empty: 'No conversations yet',
  emptyHint: 'Messages from your customers appear here as they arrive.',
  unread: '{{count}} unread',
  assignedTo: 'Assigned to {{name}}',
  views: { mine: 'Mine', unassigned: 'Unassigned', all: 'All' },
  statuses: { open: 'Open', pending: 'Pending', closed: 'Closed' },
};

export const composer = { label: 'Message', placeholder: 'Write a reply', send: 'Send' };
