import { channels } from '../../channels/index.js';
import { PlatformRejection } from '../../channels/outcomes.js';
import { ApiError, conflict, found } from '../../core/errors.js';
import { callAccount } from '../channelAccounts/platformCalls.js';
import { retryMessage } from './failedReplies.js';

/** Takes a chat from the app that holds it, then sends again the reply that was refused for that. */
export async function takeControlAndRetry(context, agent, messageId) {
  const { messages, conversations, channelAccounts } = context.store.read(agent.orgId);
  const message = found(await messages.get(messageId));
  // A second tap, or a colleague's, finds the reply on its way.
  if (message.failureCode !== 'held_by_other_app') return messages.view(message);

  const { accountId, address } = await conversations.get(message.conversationId);
  const account = await channelAccounts.get(accountId);
  const take = (client) => channels[account.kind].takeControl(client, JSON.parse(address));
  await callAccount(context, account, take).catch((error) => {
    throw error instanceof PlatformRejection
      ? conflict('control_refused', { reason: error.message })
      : new ApiError(502, 'platform_unreachable');
  });
  return retryMessage(context, agent, messageId);
}
