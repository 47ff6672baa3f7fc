import { fileURLToPath } from 'node:url';
import files from '@fastify/static';
import * as z from 'zod';
import { serveAccountControls } from './accounts/controls.js';
import { serveAgentControls } from './agentControls.js';
import { actAsCustomer } from './customer.js';
import { isCallbackUrl } from './webhooks.js';

const newCustomer = z.object({
  accountId: z.string(),
  name: z.string().trim().min(1),
  phone: z.string().optional(),
});

/** The page for writing as a customer, and the calls behind it. */
export function servePage(app, world, agents) {
  app.register(async (page) => {
    // A site that points its own name at this port must not get to read or write the chats.
    page.addHook('onRequest', async ({ host }, reply) => {
      if (!isCallbackUrl(`http://${host}`)) await reply.code(403).send();
    });
    page.setErrorHandler((error, _request, reply) =>
      reply.code(400).send({ message: error.message }),
    );
    await page.register(files, {
      root: fileURLToPath(new URL('./public/', import.meta.url)),
      wildcard: false,
    });

    serveAccountControls(page, world);
    serveAgentControls(page, agents);

    const customerOf = ({ chatId }) => actAsCustomer(world, world.chats.get(chatId));

    page.get('/page/state', () => ({
      accounts: [...world.accounts.values()].map(({ id, kind, name }) => ({ id, kind, name })),
      chats: [...world.chats.values()],
    }));

    page.post('/page/chats', ({ body }) => {
      const { accountId, ...person } = newCustomer.parse(body);
      return world.addChat(accountId, person);
    });

    page.post('/page/messages', async ({ body }) => ({
      status: await customerOf(body).write(String(body.text)),
    }));

    page.post('/page/block', ({ body }) => {
      customerOf(body).block(Boolean(body.isBlocking));
      return {};
    });
  });
}
