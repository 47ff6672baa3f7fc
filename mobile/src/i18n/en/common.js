export const common = {
  appName: 'Team Inbox',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  loading: 'Loading',
  noResults: 'No results',
  offline: 'You are offline. Replies go out when the connection returns.',
  retry: 'Retry',
  save: 'Save',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  today: 'Today',
  yesterday: 'Yesterday',
};

export const tabs = {
  Inbox: 'Inbox',
  Contacts: 'Contacts',
  Orders: 'Orders',
  Board: 'Board',
  Settings: 'Settings',
};

export const deviceErrors = { unreachable: 'Could not reach the server. Check your connection.' };
