import { channels } from '../channels/index.js';
import { parse, SetupError } from '../core/errors.js';
import { newId } from '../repositories/rows.js';
import { connectAccount, webhookPath } from './connecting.js';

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
