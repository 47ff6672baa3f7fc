import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { actAsCustomer } from './customer.js';
import { Answer } from './faults.js';
import { serveFiles } from './files.js';
import { actAsOwner } from './owner.js';
import { servePage } from './page.js';
import { platforms } from './platforms/index.js';
import { createWorld } from './world.js';

async function listen(app, port) {
  try {
    return await app.listen({ host: '127.0.0.1', port });
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return app.listen({ host: '127.0.0.1', port: 0 });
  }
}

/**
 * The four platforms' own side, on one loopback port. A server reaches it only through an
 * account's `apiBase`. With `stateFile`, its accounts and chats outlast a restart. Only with
 * `listsHistory` do the calls that list past messages find any, so a test can hold a webhook back.
 */
export async function startSimulator({
  port = 0,
  stateFile,
  agents,
  listsHistory = false,
  clock = () => Date.now(),
} = {}) {
  const world = createWorld({ platforms, stateFile, clock, listsHistory });
  const app = Fastify({ forceCloseConnections: true });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: 101 * 1024 * 1024 },
    async onFile(part) {
      part.value = { bytes: await part.toBuffer(), name: part.filename, mimeType: part.mimetype };
    },
  });
  app.setErrorHandler((error, _request, reply) =>
    error instanceof Answer ? reply.code(error.status).send(error.body) : reply.send(error),
  );
  serveFiles(app, world);
  for (const serve of new Set(Object.values(platforms).map((platform) => platform.serve)))
    serve(app, world);
  servePage(app, world, agents);
  const url = await listen(app, port);
  // Files are handed out at this address, which may not be the last run's.
  for (const { settings } of world.accounts.values()) settings.apiBase = url;

  return {
    url,
    world,
    hasAccount: (id) => world.accounts.has(id),

    /** Returns the account, whose `settings` are what `channel add` needs. */
    openAccount(kind, name) {
      const { id, settings } = platforms[kind].newAccount();
      return world.addAccount({ id, kind, name, settings: { ...settings, apiBase: url } });
    },

    /** What an administrator does in Meta's App Dashboard. Other platforms take the address by API. */
    async enterInDashboard(accountId, callbackUrl, fields) {
      const account = world.accounts.get(accountId);
      await platforms[account.kind].enterCallback?.(account, callbackUrl, fields);
    },

    customer: (accountId, person) => actAsCustomer(world, world.addChat(accountId, person)),

    /** Somebody with a Telegram account of their own, who can attach the bot to it. */
    owner: (accountId, person) => actAsOwner(world, world.accounts.get(accountId), person),

    async stop() {
      world.close();
      await app.close();
    },
  };
}
