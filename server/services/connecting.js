import { channels } from '../channels/index.js';
import { parse, SetupError } from '../core/errors.js';
import { newId } from '../repositories/rows.js';

export const webhookPath = ({ kind, id }) => `/webhooks/${kind}/${id}`;

/** What a channel is handed to call its platform for one account. */
export const lineFor = ({ settings }, account) => ({
  settings: account.settings,
  timeoutMs: settings.platformTimeoutMs,
});

/** Checks an account's settings with its platform and subscribes the webhook. */
export function connectAccount(context, account) {
  const { publicUrl } = context.settings;
  const webhookUrl = publicUrl && publicUrl + webhookPath(account);
  return channels[account.kind].connect(lineFor(context, account), webhookUrl);
}

export async function addAccount(context, orgId, { kind, name, settings: given, check }) {
  const channel = channels[kind];
  const settings = parse(channel.settings, given);
  const account = { id: newId(), kind, name, settings, externalId: channel.externalIdOf(settings) };
  if (await context.store.installation().channelAccounts.byExternalId(kind, account.externalId)) {
    throw new SetupError(`That ${kind} account is already connected`);
  }
  if (check) await connectAccount(context, account);

  await context.store.change(orgId, async ({ channelAccounts, audit }) => {
    await channelAccounts.add(account);
    await audit.add('channel.added', null, { id: account.id, kind, name });
  });
  return { id: account.id, webhookPath: webhookPath(account) };
}
