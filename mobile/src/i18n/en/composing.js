export const album = {
  previous: 'Previous photo',
  next: 'Next photo',
  place: '{{place}} of {{total}}',
};

export const staged = {
  title: 'To be sent',
  remove: 'Remove {{name}}',
  earlier: 'Move {{name}} earlier',
  later: 'Move {{name}} later',
  adding: 'Adding…',
  drop: 'Drop photos or files here',
  captionPlaceholder: 'Add a caption…',
  savedTitle: 'Photos and files',
  addPhotos: 'Add photos',
  addFiles: 'Add files',
  count_one: '{{count}} attachment',
  count_other: '{{count}} attachments',
  noReplies: 'No saved replies yet. A lead adds them in Settings.',
};

export const voice = {
  record: 'Record a voice note',
  recording: 'Recording',
  starting: 'Waiting for the microphone…',
  stop: 'Stop recording',
  discard: 'Discard voice note',
  send: 'Send voice note',
  noOgg: 'Needs iOS 18.4 or later. Open it in an app such as VLC, or listen on a computer.',
};

export const search = {
  messages: 'Messages',
  find: 'Search and files',
  words: 'Words or a file name',
  shown: 'Show',
  photos: 'Photos',
  files: 'Files',
  noPhotos: 'No photos in this chat',
  noFiles: 'No files in this chat',
  more: 'Show more',
  moreChats: 'Show all chats',
  note: 'Note',
  team: 'Team',
  offline: 'Searching messages needs a connection.',
  showInChat: 'Show in chat',
  loadingMore: 'Loading more messages',
};
