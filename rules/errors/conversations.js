export const conversationErrors = {
  text_required: 'Write a message first',
  text_too_long: 'This channel takes up to {{limit}} characters in a message',
  not_failed: 'Only a failed message can be sent again',
};
