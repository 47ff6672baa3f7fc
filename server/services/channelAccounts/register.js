import { channelLimits } from '../../../rules/channels.js';
import { channels } from '../../channels/index.js';
import { conflict, invalid } from '../../core/errors.js';
import { newId } from '../../repositories/rows.js';
import { webhookUrlOf } from './platformCalls.js';
import { saveAccount, CHECK_EVERY_MS, explain, HEALTHY } from './health.js';
import { historyWanted } from './historyRequests.js';
import { followWindowChange } from './replyWindows.js';
import { openClient, openStoredClient, renewalTime } from './client.js';

// Tokens that were pasted in are taken to be fresh. If not, their first refusal renews them.
const ASSUMED_TOKEN_MS = 24 * 3_600_000;

// A poll that was just starting may remove the webhook that replaces it; a check sets it again.
const AFTER_POLLING_MS = 5000;

const AWAITING_CONSENT = {
  problem: 'consent',
  problemDetail: 'The owner has not allowed the app yet; "channel consent" prints a new link',
  checkAt: null,
};

/** The address that a platform is given must be HTTPS. A stand-in at `apiBase` may take any. */
export function publicUrlFor({ settings: { publicUrl } }, { kind, settings }) {
  if (publicUrl?.startsWith('https:') || (publicUrl && settings.apiBase)) return publicUrl;
  const code = channels[kind].poll ? 'public_url_or_polling' : 'public_url_needed';
  throw conflict(code, { platform: channelLimits[kind].label });
}

/** Runs `use(client)` for an administrator, who is told of a failure in one plain line. */
export const runForAdministrator = (kind, client, use) =>
  client.run(use).catch((error) => {
    throw invalid('account_refused', { reason: explain(kind, error) });
  });

/** The stored account that these settings are for, which may be one that was removed. */
async function storedAs({ store }, orgId, { kind, externalId, existing }) {
  const platform = channelLimits[kind].label;
  if (existing?.externalId) {
    if (existing.externalId === externalId) return existing;
    throw conflict('account_is_another', { platform });
  }
  if (externalId === null) return existing;

  const inUse = await store.installation().channelAccounts.byExternalId(kind, externalId);
  if (inUse?.orgId === orgId) throw conflict('account_connected', { platform, name: inUse.name });
  if (inUse) throw conflict('account_connected_elsewhere', { platform });
  return (await store.read(orgId).channelAccounts.removed(kind, externalId)) ?? existing;
}

/**
 * Checks settings with their platform, then stores them: as a new account, over the `existing` one, or
 * over a removed one, whose conversations then go on. Nothing is stored if the check fails.
 */
export async function registerAccount(
  context,
  orgId,
  { kind, name, settings, check, existing, lastsMs, by = null },
) {
  const channel = channels[kind];
  const externalId = channel.externalIdOf(settings);
  const stored = await storedAs(context, orgId, { kind, externalId, existing });
  const id = stored?.id ?? newId();

  // A running server may renew the stored tokens at any moment, so those are never written back.
  const keepsTokens =
    settings.refreshToken && settings.refreshToken === existing?.settings.refreshToken;
  const client = keepsTokens
    ? openStoredClient(context, { ...existing, settings })
    : openClient(context, kind, settings);
  let notes = [];
  if (check && externalId) {
    if (channel.setsWebhook?.(settings)) publicUrlFor(context, { kind, settings });
    const options = { webhookUrl: webhookUrlOf(context, { kind, id }), insist: true };
    notes = await runForAdministrator(kind, client, () => channel.connect(client, options));
  }

  const endsPolling =
    existing && channel.isPolled?.(existing.settings) && !channel.isPolled(settings);
  const checkInMs = endsPolling ? AFTER_POLLING_MS : CHECK_EVERY_MS;
  const account = await context.store.transaction(orgId, async (tx) => {
    const { channelAccounts, audit, events, now } = tx;
    const latest = await channelAccounts.get(id);
    const fields = {
      name,
      externalId,
      settings: client.settings,
      removedAt: null,
      consentDigest: null,
      connectedAt: externalId && (latest?.connectedAt ?? now),
      ...(check && externalId && historyWanted({ ...latest, kind }, now)),
      ...(externalId ? { ...HEALTHY, checkAt: now + checkInMs } : AWAITING_CONSENT),
    };
    if (keepsTokens) {
      const { accessToken, refreshToken } = latest.settings;
      fields.settings = { ...settings, accessToken, refreshToken };
    } else if (settings.refreshToken) {
      fields.renewAt = renewalTime(context, lastsMs ?? ASSUMED_TOKEN_MS);
    }

    await audit.add(existing ? 'channel.updated' : 'channel.added', by, { id, kind, name });
    if (existing && existing.id !== id) await channelAccounts.delete(existing.id);
    if (latest) {
      await tx.templateLists.forget(id);
      await followWindowChange(tx, latest, { ...latest, ...fields });
      return saveAccount(tx, latest, fields);
    }
    const added = await channelAccounts.add({ ...fields, id, kind });
    events.add('channel.updated', channelAccounts.view(added));
    return added;
  });
  return { account, notes };
}
