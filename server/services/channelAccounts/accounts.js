import * as z from 'zod';
import { accountName } from '../../../rules/admin.js';
import { channelKinds, channelLimits } from '../../../rules/channels.js';
import { isSecretSetting } from '../../channels/fields.js';
import { channels } from '../../channels/index.js';
import { found, parse, SetupError } from '../../core/errors.js';
import { importProgressOf } from '../../repositories/organization/channelAccounts.js';
import { webhookPath, webhookUrlOf } from './platformCalls.js';
import { offerConsent, redirectUrlOf } from './oauth.js';
import { registerAccount } from './register.js';
import { saveAccount, explain, HEALTHY } from './health.js';
import { NO_HISTORY } from './historyRequests.js';
import { openClient } from './client.js';

const named = z.object({ name: accountName });
const settingsObject = z.looseObject({}, 'the settings must be a JSON object');

/** What the administrator is told of an account. It holds no setting. */
export const describeAccount = (account) => ({
  id: account.id,
  webhookPath: webhookPath(account),
  kind: account.kind,
  name: account.name,
  externalId: account.externalId,
  problem: account.problem,
  problemDetail: account.problemDetail,
  warning: account.warning,
  importing: importProgressOf(account),
  historyFailure: account.historyFailure,
  removed: account.removedAt !== null,
});

/** What to ask for a kind of account. `faultOf(answer)` says what is wrong with an answer. */
export const questionsFor = (kind) =>
  channels[kind].questions.map((question) => ({
    ...question,
    isSecret: isSecretSetting(question.setting),
    faultOf: (answer) =>
      channels[kind].settings.shape[question.setting].safeParse(answer).error?.issues[0].message,
  }));

/** The same for every kind, as plain data for a form. */
export const describeKinds = () =>
  channelKinds.map((kind) => ({
    kind,
    questions: questionsFor(kind).map(({ setting, message, isSecret, isYesNo, choices }) => ({
      setting,
      message,
      isSecret,
      isYesNo: Boolean(isYesNo),
      choices: choices?.map(({ value }) => value) ?? null,
    })),
  }));

/** The answers to an account's questions that are no secret. */
export const plainSettingsOf = ({ kind, settings }) =>
  Object.fromEntries(
    questionsFor(kind)
      .filter(({ isSecret }) => !isSecret)
      .map(({ setting }) => [setting, settings[setting] ?? null]),
  );

/** An account in use, by its id, or by a name or kind that only one has. */
export async function findAccount({ store }, orgId, given) {
  const wanted = given.trim().toLowerCase();
  const [account, another] = (await store.read(orgId).channelAccounts.list()).filter(
    ({ id, name, kind, removedAt }) =>
      !removedAt && [id, name.toLowerCase(), kind].includes(wanted),
  );
  if (!account) throw new SetupError(`No connected account is "${given}"; see "channel list"`);
  if (another)
    throw new SetupError(`Several accounts are "${given}"; use an id from "channel list"`);
  return account;
}

export async function accountInUse({ store }, { orgId }, id) {
  const account = await store.read(orgId).channelAccounts.get(id);
  return found(account?.removedAt === null && account);
}

export const listAccounts = async ({ store }, orgId) =>
  (await store.read(orgId).channelAccounts.list()).map(describeAccount);

/** What must be typed into Meta's dashboard. Only a verify token that we have just made is shown. */
export function dashboardOf(context, account, isTokenNew) {
  const { dashboardFields } = channels[account.kind];
  if (!dashboardFields) return null;
  return {
    callbackUrl: webhookUrlOf(context, account),
    verifyToken: isTokenNew ? account.settings.verifyToken : null,
    fields: dashboardFields,
  };
}

async function registerWith(context, orgId, { given, ...wanted }) {
  const channel = channels[wanted.kind];
  const settings = parse(channel.settings, given);
  const needsConsent = channel.externalIdOf(settings) === null;
  // Asked for first, so that nothing is stored which could never be finished.
  if (needsConsent) redirectUrlOf(context, { kind: wanted.kind, settings });

  const { account, notes } = await registerAccount(context, orgId, { ...wanted, settings });
  return {
    ...describeAccount(account),
    notes,
    dashboard: dashboardOf(context, account, !given.verifyToken),
    consent: needsConsent ? await offerConsent(context, account) : null,
  };
}

export function addAccount(context, orgId, { kind, name, settings, check, by }) {
  const given = parse(settingsObject, settings);
  return registerWith(context, orgId, { ...parse(named, { name }), kind, given, check, by });
}

/** Changes the name, or the settings that are given. A null takes a setting back to its default. */
export async function updateAccount(
  context,
  existing,
  { name = existing.name, settings, check, by = null },
) {
  const { orgId, kind } = existing;
  const renamed = parse(named, { name });
  if (settings === undefined) {
    return context.store.transaction(orgId, async (tx) => {
      await tx.audit.add('channel.updated', by, { id: existing.id, kind, ...renamed });
      const saved = await saveAccount(tx, existing, renamed);
      return { ...describeAccount(saved), notes: [], dashboard: null, consent: null };
    });
  }

  const merged = Object.entries({ ...existing.settings, ...parse(settingsObject, settings) });
  const given = Object.fromEntries(merged.filter(([, value]) => value !== null));
  return registerWith(context, orgId, { ...renamed, kind, given, check, existing, by });
}

/** Forgets the account's credentials and tells the platform to stop. Its conversations stay. */
export async function removeAccount(context, account, { check, by = null }) {
  const { id, kind, name } = account;
  const removed = await context.store.transaction(account.orgId, async (tx) => {
    await tx.audit.add('channel.removed', by, { id, kind, name });
    const forgotten = { settings: {}, checkAt: null, renewAt: null, consentDigest: null };
    return saveAccount(tx, account, {
      ...HEALTHY,
      ...NO_HISTORY,
      ...forgotten,
      warning: null,
      removedAt: tx.now,
    });
  });

  const { disconnect } = channels[kind];
  const notes = [];
  if (check && disconnect && account.externalId) {
    const inUse = await context.store.installation().channelAccounts.inUse(kind);
    const others = inUse.map(({ settings }) => settings);
    await openClient(context, kind, account.settings)
      .run((client) => disconnect(client, { webhookPath: webhookPath(account), others }))
      .catch((error) =>
        notes.push(`${channelLimits[kind].label} was not told to stop. ${explain(kind, error)}`),
      );
  }
  return { ...describeAccount(removed), notes };
}
