import { channelLimits } from '../../../rules/channels.js';
import { channels } from '../../channels/index.js';

/** How long after a customer's message a chat takes free replies; null when it always does. */
export const windowMsOf = ({ kind, settings }, address) =>
  channels[kind].replyWindowMs?.(settings, address) ?? channelLimits[kind].replyWindowMs;

/** Moves the countdown of every chat that is still open under an account's old or new settings. */
export async function followWindowChange(
  { conversations, replyWindows, events, now },
  old,
  account,
) {
  const [before, after] = [old, account].map((one) => windowMsOf(one, {}));
  if (before === after) return;
  for (const { id } of await replyWindows.openedSince(account.id, now - Math.max(before, after))) {
    const conversation = await conversations.get(id);
    const replyWindowEndsAt = conversation.customerWroteAt + after;
    const changed = await conversations.update(conversation, { replyWindowEndsAt });
    events.add('conversation.updated', conversations.view(changed));
  }
}
