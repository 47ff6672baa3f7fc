import { fileURLToPath } from 'node:url';
import files from '@fastify/static';
import { serveAccountControls } from './accounts/controls.js';
import { serveAgentControls } from './agentControls.js';
import { serveChatControls } from './chatControls.js';
import { isCallbackUrl } from './webhooks.js';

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
    serveChatControls(page, world);
  });
}
