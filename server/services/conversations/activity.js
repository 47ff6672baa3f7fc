import { appendMessage } from './timeline.js';

/** The stored fields of an entry in a conversation's history. */
export const asActivity = (content) => ({
  kind: 'activity',
  direction: 'out',
  state: 'sent',
  text: '',
  content,
});

/**
 * Makes `changes` to a conversation and says so in its history. `agentId` is who did it, or null
 * for the server. Returns the conversation as it now stands.
 */
export async function recordActivity(tx, conversation, agentId, content, changes) {
  const appended = await appendMessage(
    tx,
    conversation,
    { ...asActivity(content), sentBy: agentId },
    changes,
  );
  return appended.conversation;
}
