export const savedReplyRoutes = [
  { name: 'SavedReplies', path: 'saved-replies', load: () => require('./SavedRepliesScreen') },
];
