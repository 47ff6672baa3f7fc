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

export const deviceErrors = {
  storage_full: 'This device’s storage is full. Keep the app open until your replies are sent.',
  file_gone: 'The file is no longer on this device. Discard this and attach it again.',
  unreachable: 'Could not reach the server. Check your connection.',
  camera_denied: 'Allow the camera for Team Inbox in your phone’s settings, then try again.',
  microphone_denied:
    'Allow the microphone for Team Inbox in your phone’s settings, then try again.',
  microphone_blocked:
    'The microphone is blocked. Allow it in this site’s settings, beside the address, then try again.',
  microphone_missing: 'No microphone could be used. Connect one, or close the app that has it.',
  microphone_insecure: 'This browser records only on an https:// address.',
  file_not_picked: 'That could not be attached. Try again, or choose another.',
  file_not_opened: 'The file could not be opened. Check your connection and try again.',
  photo_not_read: 'That photo could not be read here. Choose a JPEG or PNG.',
  photo_not_loaded: 'The full-size photo could not be loaded.',
  video_not_played: 'This video cannot be played here. Open it as a file instead.',
};
