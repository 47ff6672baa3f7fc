import { appendMessage } from './timeline.js';

/**
 * Makes `changes` to a conversation and says so in its history. `agentId` is who did it, or null
 * for the server. Returns the conversation as it now stands.
 */
export async function recordActivity(tx, conversation, agentId, content, changes) {
  const activity = { kind: 'activity', direction: 'out', state: 'sent', text: '', content };
  const appended = await appendMessage(tx, conversation, { ...activity, sentBy: agentId }, changes);
  return appended.conversation;
}
