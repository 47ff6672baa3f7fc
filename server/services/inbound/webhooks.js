import { channels } from '../../channels/index.js';
import { ApiError, forbidden, notFound, unauthorized } from '../../core/errors.js';
import { holdsNothing } from '../installation/health.js';
import { receive } from './receive.js';

/**
 * The account at an address, and those whose secrets open it. The address of a removed account may
 * still be the one that its platform app uses for the others.
 */
async function accountsAt(context, { kind, id }) {
  const { channelAccounts, retiredAddresses } = context.store.installation();
  const addressed = (await channelAccounts.get(kind, id)) ?? (await retiredAddresses.get(kind, id));
  // The data may only be missing for now, and after a 5xx a platform sends the webhook again.
  if (!addressed)
    throw (await holdsNothing(context)) ? new ApiError(503, 'started_empty') : notFound();
  const keyHolders = addressed.removedAt ? await channelAccounts.inUse(kind) : [addressed];
  return { addressed, keyHolders, channel: channels[kind] };
}

/** Meta's check that we own the address. Returns the challenge to echo. */
export async function answerHandshake(context, address, query) {
  const { keyHolders, channel } = await accountsAt(context, address);
  const challenge = keyHolders
    .map(({ settings }) => channel.handshake?.(settings, query))
    .find((answer) => typeof answer === 'string');
  if (challenge === undefined) throw forbidden('bad_handshake');
  return challenge;
}

/** The items of the body that `payloadOf` gives. One we cannot read would only be sent again. */
export function itemsIn({ log }, channel, payloadOf) {
  try {
    return channel.read(payloadOf());
  } catch {
    log.warn("a platform's update could not be read");
    return [];
  }
}

/**
 * Stores what a webhook carries. One address can serve every account of a platform app, so each
 * item goes to its own account, and counts only if the signature fits that account's secret too.
 */
export async function acceptWebhook(context, address, request) {
  const { addressed, keyHolders, channel } = await accountsAt(context, address);
  const hasSigned = (account) => channel.isSigned(account.settings, request);
  if (!keyHolders.some(hasSigned)) throw unauthorized('bad_signature');

  async function signerOf(externalId = addressed.externalId) {
    if (!addressed.removedAt && externalId === addressed.externalId) return addressed;
    const { channelAccounts } = context.store.installation();
    const account = await channelAccounts.byExternalId(addressed.kind, String(externalId));
    return account && hasSigned(account) ? account : null;
  }

  const items = itemsIn(context, channel, () => JSON.parse(request.body));
  for (const externalId of new Set(items.map((item) => item.account))) {
    const account = await signerOf(externalId);
    const its = items.filter((item) => item.account === externalId);
    if (account) await receive(context, account, its);
  }
}
