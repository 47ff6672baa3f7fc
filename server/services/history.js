import { appendMessage } from './timeline.js';

/**
 * Makes `changes` to a conversation and says so in its history. `agentId` is who did it, or null
 * for the server. Returns the conversation as it now stands.
 */
export async function recordChange(change, conversation, agentId, content, changes) {
  const line = { kind: 'activity', direction: 'out', state: 'sent', text: '', content };
  const appended = await appendMessage(change, conversation, { ...line, sentBy: agentId }, changes);
  return appended.conversation;
}
