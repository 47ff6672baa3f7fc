// What an administrator does to a channel account, which the input names by its `id`.
import { invalid } from '../../core/errors.js';
import * as accounts from '../channelAccounts/accounts.js';
import { checkAccounts } from '../channelAccounts/healthChecks.js';
import { offerConsent } from '../channelAccounts/oauth.js';
import { requireAdministrator, requireRecentPassword } from '../shared/actors.js';

// Over HTTP it would let one organization aim the server at any address that the server can reach.
function refuseApiBase(actor, settings) {
  if (!actor.isCommandLine && settings && 'apiBase' in settings)
    throw invalid('api_base_refused', { field: 'apiBase' });
}

const record = ({ store }, actor, action, details) =>
  store.transaction(actor.orgId, ({ audit }) => audit.add(action, actor.id, details));

export async function connectChannel(context, actor, { check = true, ...input }) {
  requireRecentPassword(context, actor);
  refuseApiBase(actor, input.settings);
  const add = context.simulated?.addAccount ?? accounts.addAccount;
  return add(context, actor.orgId, { ...input, check, by: actor.id });
}

export async function updateChannel(context, actor, { id, check = true, ...changes }) {
  requireRecentPassword(context, actor);
  refuseApiBase(actor, changes.settings);
  const account = await accounts.accountInUse(context, actor, id);
  return accounts.updateAccount(context, account, { ...changes, check, by: actor.id });
}

export async function removeChannel(context, actor, { id, check = true }) {
  requireRecentPassword(context, actor);
  const account = await accounts.accountInUse(context, actor, id);
  return accounts.removeAccount(context, account, { check, by: actor.id });
}

/** Checks one account with its platform, or without an `id` all of them. */
export async function checkChannels(context, actor, { id }) {
  requireAdministrator(actor);
  const only = id && (await accounts.accountInUse(context, actor, id));
  await record(context, actor, 'channel.checked', only && { id, kind: only.kind, name: only.name });
  return checkAccounts(context, actor.orgId, only);
}

export async function offerChannelConsent(context, actor, { id }) {
  requireRecentPassword(context, actor);
  const account = await accounts.accountInUse(context, actor, id);
  const consent = await offerConsent(context, account);
  const { kind, name } = account;
  await record(context, actor, 'channel.consent_offered', { id, kind, name });
  return consent;
}

export async function reviewChannels(context, actor) {
  requireAdministrator(actor);
  const { channelAccounts, channelActivity } = context.store.read(actor.orgId);
  const inUse = (await channelAccounts.list()).filter(({ removedAt }) => removedAt === null);
  const review = async (account) => ({
    ...accounts.describeAccount(account),
    settings: accounts.plainSettingsOf(account),
    dashboard: accounts.dashboardOf(context, account, false),
    lastMessageAt: await channelActivity.lastMessageAt(account),
  });
  return { items: await Promise.all(inUse.map(review)), nextCursor: null };
}

/** What connecting each kind of account asks for. */
export function describeChannelKinds(context, actor) {
  requireAdministrator(actor);
  return {
    publicUrl: context.settings.publicUrl ?? null,
    isSimulated: Boolean(context.simulated),
    kinds: accounts.describeKinds(),
  };
}
