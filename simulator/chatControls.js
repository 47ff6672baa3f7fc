// The calls behind the page's chats.
import * as z from 'zod';
import { actAsCustomer } from './customer.js';
import { platforms } from './platforms/index.js';
import { samples } from './samples.js';

const newCustomer = z.object({
  accountId: z.string(),
  name: z.string().trim().min(1),
  phone: z.string().optional(),
});

/** How the platform treats the shop's replies to one chat, until the page chooses another. */
const TREATMENTS = {
  deliver: {},
  refuse: { answer: 'refusal' },
  throttle: { answer: 'throttle' },
  lose: { lose: 'gateway', isQuiet: true },
};

function fileFrom({ bytes, name, mimeType }) {
  const type = /^image\/(jpeg|png|webp)$/.test(mimeType)
    ? 'photo'
    : /^(video|audio)\//.exec(mimeType)?.[1];
  return { bytes, name, mimeType, type: type ?? 'file' };
}

const EVENTS = ['reactionEvent', 'editEvent', 'deletionEvent', 'echoEvent'];

function describeAccount({ id, kind, name }) {
  const platform = platforms[kind];
  return { id, kind, name, can: [...platform.kinds, ...EVENTS.filter((event) => platform[event])] };
}

const actions = {
  write: ({ customer, text, message }) => customer.write({ text, quoteId: message?.id }),
  attach: ({ customer, file }) => customer.write({ file: fileFrom(file) }),
  sample: async ({ customer, name }) => customer.write(await samples[name]()),
  sharePhone: ({ customer }) => customer.sharePhone(customer.chat.phone || '+84905550199'),
  answerOutside: ({ customer, text }) => customer.answerOutside(text),
  react: ({ customer, message }) => customer.react(message, message.reaction ? null : '❤️'),
  edit: ({ customer, message, text }) => customer.edit(message, text),
  remove: ({ customer, message }) => customer.remove(message),
  read: ({ customer }) => customer.acknowledge('read'),
  block: ({ customer, isBlocking }) => customer.block(Boolean(isBlocking)),

  treat({ world, customer, treatment }) {
    world.faults.clear(customer.chat.id, 'send');
    customer.next('send', { ...TREATMENTS[treatment], treatment, times: Infinity });
  },
};

export function serveChatControls(page, world) {
  page.get('/page/state', () => ({
    accounts: [...world.accounts.values()].map(describeAccount),
    chats: [...world.chats.values()].map((chat) => ({
      ...chat,
      treatment: world.faults.peek(chat.id, 'send')?.treatment ?? 'deliver',
    })),
  }));

  page.get('/page/files/:id', ({ params }, reply) => {
    const { mimeType, bytes } = world.files.get(params.id);
    return reply.type(mimeType).header('content-security-policy', 'sandbox').send(bytes);
  });

  page.post('/page/chats', ({ body }) => {
    const { accountId, ...person } = newCustomer.parse(body);
    return world.addChat(accountId, { ...person, isOnline: true });
  });

  for (const [name, act] of Object.entries(actions)) {
    page.post(`/page/chat/${name}`, async ({ body: { chatId, messageId, ...given } }) => {
      const chat = world.chats.get(chatId);
      const message = chat.messages.find(({ id }) => id === messageId);
      const status = await act({ ...given, world, message, customer: actAsCustomer(world, chat) });
      return { status: status ?? 200 };
    });
  }
}
