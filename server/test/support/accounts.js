import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { affectAccount } from '../../../simulator/accounts/controls.js';
import { addAccount } from '../../services/channelAccounts/accounts.js';
import { command } from './command.js';
import { openShop } from './index.js';

/** A shop whose server knows its own address, with the administrator's ways to its accounts. */
export async function openPublicShop(env = {}) {
  const shop = await openShop({ env });
  env.PUBLIC_URL = shop.url;
  shop.server.context.settings.publicUrl = shop.url;
  const { world } = shop.simulator;

  return Object.assign(shop, {
    /** `team-inbox channel VERB lotus ...rest`, with `settings` on standard input. */
    channel: (verb, rest = [], { settings, env: more } = {}) =>
      command(
        shop.storage,
        ['channel', verb, 'lotus', ...rest, ...(settings ? ['--settings', '-'] : [])],
        {
          input: JSON.stringify(settings),
          env: { ...env, ...more },
        },
      ),

    add: (kind, settings, { check = true, name = 'Second', orgId = shop.organization.id } = {}) =>
      addAccount(shop.server.context, orgId, { kind, name, settings, check }),

    /** The platform's own record of the shop's first account of a kind. */
    atPlatform: (kind) => world.accounts.get(shop.accounts[kind].externalId),
    affect: (kind, effect) => affectAccount(world, shop.accounts[kind].externalId, effect),

    stored: (id) => shop.server.context.store.read(shop.organization.id).channelAccounts.get(id),
    problemOf: async (id) => (await shop.stored(id)).problem,
  });
}

/** A loopback server that keeps each request and answers with `answer(request, response)`. */
export async function openRecorder(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    requests.push({ url: request.url, body: body && JSON.parse(body) });
    const json = await answer(requests.at(-1), response);
    response.end(JSON.stringify(json));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

export const secretsOf = (settings) =>
  Object.entries(settings)
    .filter(([name]) => /token|secret/i.test(name))
    .map(([, value]) => value);

export async function enableHumanAgent({ server, accounts: { messenger } }) {
  await server.context.store.transaction(messenger.orgId, ({ channelAccounts }) =>
    channelAccounts.update(messenger.id, { settings: { ...messenger.settings, humanAgent: true } }),
  );
}
