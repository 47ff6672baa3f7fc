import { once } from 'node:events';
import { platforms } from './platforms/index.js';
import { post, postUntilTaken } from './webhooks.js';

/** One person's side of a chat, for the page, the demo and tests. */
export function actAsCustomer(world, chat) {
  const account = world.accounts.get(chat.accountId);
  const platform = platforms[account.kind];
  const replies = () => chat.messages.filter(({ from }) => from === 'business');

  /** Writes the message and returns its webhook body without sending it. */
  const compose = (text) =>
    platform.messageEvent(account, chat, world.record(chat, 'customer', { text }));

  return {
    chat,
    compose,
    replies: () => replies().map(({ text }) => text),

    /** Resolves to the server's first answer; anything but 200 is sent again later. */
    write: (text) => postUntilTaken(world, account, compose(text)),

    /** Sends any body once, signed as the platform would. Resolves to the status. */
    post: (payload) => post(account, payload),

    block(isBlocking = true) {
      chat.hasBlocked = isBlocking;
      world.changed();
    },

    async untilReply(text) {
      const signal = AbortSignal.timeout(15_000);
      while (!replies().some((reply) => reply.text === text))
        await once(world.changes, 'change', { signal });
    },
  };
}
