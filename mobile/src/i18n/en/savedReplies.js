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
