// What can befall an account at its platform, for the page and for tests.
import * as z from 'zod';
import { channelLimits } from '../../rules/channels.js';

const EFFECTS = {
  revoke: (account) => (account.isRevoked = true),
  restore: (account) => (account.isRevoked = false),
  unsubscribe: (account) => Object.assign(account, { webhook: null, subscribedFields: null }),
  expire: (account) => (account.tokenEndsAt = 0),
};

export function affectAccount(world, accountId, effect) {
  EFFECTS[effect](world.accounts.get(accountId));
  world.changed();
}

const order = z.object({ accountId: z.string(), effect: z.enum(Object.keys(EFFECTS)) });

export function serveAccountControls(page, world) {
  page.get('/page/accounts', () =>
    [...world.accounts.values()].map(({ id, kind, name, isRevoked, webhook, settings }) => ({
      id,
      label: channelLimits[kind].label,
      name,
      isRevoked: Boolean(isRevoked),
      hasWebhook: Boolean(webhook),
      canExpire: 'refreshToken' in settings,
    })),
  );

  page.post('/page/accounts', ({ body }) => {
    const { accountId, effect } = order.parse(body);
    affectAccount(world, accountId, effect);
    return {};
  });
}
