import { once } from 'node:events';
import { platforms } from './platforms/index.js';
import { acknowledge } from './sending.js';
import { post, postUntilTaken } from './webhooks.js';

/**
 * One person's side of a chat, for the page, the demo and tests. What they write is a string, or
 * `{text, quoteId, referral}` with one of `file: {type, bytes, mimeType, name}`, `location`,
 * `contact`, `cart`, `link`, `tap` and `unknown`, as in samples.js.
 */
export function actAsCustomer(world, chat) {
  const account = world.accounts.get(chat.accountId);
  const { businessEvents, ...ofAnyChat } = platforms[account.kind];
  const platform = { ...ofAnyChat, ...(chat.ownerId && businessEvents) };
  const received = () =>
    chat.messages.filter(({ from, failure }) => from === 'business' && !failure);
  const tell = (event) => postUntilTaken(world, account, event);

  function eventOf(name, ...details) {
    if (!platform[name]) throw new Error(`That cannot be done on ${account.kind}`);
    return platform[name](account, chat, ...details);
  }

  function record(from, written) {
    const { file, ...fields } = typeof written === 'string' ? { text: written } : written;
    const stored = file && world.files.add({ ...file, accountId: account.id, chatId: chat.id });
    return world.record(chat, from, { ...fields, file: stored });
  }

  function amend(name, message, changes) {
    const event = eventOf(name, { ...message, ...changes }, world.now());
    Object.assign(message, changes);
    world.changed();
    return tell(event);
  }

  /** Writes the message and returns its webhook body without sending it. */
  const compose = (written) => eventOf('messageEvent', record('customer', written));

  return {
    chat,
    compose,

    /** The platform's records: all that the shop got through, and the chat's latest message. */
    received,
    latest: () => chat.messages.at(-1),
    replies: () => received().map(({ text }) => text),

    /** Resolves to the server's first answer; anything but 200 is sent again later. */
    write: (written) => tell(compose(written)),

    /** Sends any body once, signed as the platform would. Resolves to the status. */
    post: (payload) => post(world, account, payload),

    /** The body of one of the platform's other events, such as `receiptEvent`, for `post`. */
    eventOf,

    sharePhone: (phone = chat.phone) =>
      tell(compose({ contact: { name: chat.name, phone, isOwn: true } })),

    react: (message, emoji) => amend('reactionEvent', message, { reaction: emoji }),
    edit: (message, text) => amend('editEvent', message, { text }),
    remove: (message) => amend('deletionEvent', message, { isDeleted: true }),

    /** Tells the shop that all it has sent was `delivered`, or `read`. */
    async acknowledge(status) {
      for (const message of received().filter((sent) => ![status, 'read'].includes(sent.status)))
        await acknowledge(world, chat, message, status);
    },

    /** The shop's owner answers in the platform's own app. */
    answerOutside(written) {
      if (!platform.echoEvent) throw new Error(`That cannot be done on ${account.kind}`);
      return tell(eventOf('echoEvent', record('business', written)));
    },

    changeNumber: (phone) => tell(eventOf('changeNumber', phone, world.now())),

    /** Scripts a fault for this chat's next `send`, `download` or `profile`; see faults.js. */
    next: (step, fault) => world.faults.add(chat.id, step, fault),

    block(isBlocking = true) {
      chat.hasBlocked = isBlocking;
      world.changed();
    },

    async untilReply(text) {
      const signal = AbortSignal.timeout(15_000);
      while (!received().some((reply) => reply.text === text))
        await once(world.changes, 'change', { signal });
    },
  };
}
