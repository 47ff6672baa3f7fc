import { channels } from '../channels/index.js';
import { forbidden, found, unauthorized } from '../core/errors.js';
import { receive } from './receiving.js';

const accountAt = async ({ store }, { kind, id }) =>
  found(await store.installation().channelAccounts.get(kind, id));

/** Meta's check that we own the address. Returns the challenge to echo. */
export async function answerHandshake(context, address, query) {
  const account = await accountAt(context, address);
  const challenge = channels[account.kind].handshake?.(account.settings, query);
  if (typeof challenge !== 'string') throw forbidden('bad_handshake');
  return challenge;
}

function itemsIn({ log }, channel, body) {
  try {
    return channel.read(JSON.parse(body));
  } catch {
    // A signed body that we cannot read would only be sent again, so it is acknowledged.
    log.warn('a signed webhook could not be read');
    return [];
  }
}

/**
 * Stores what a webhook carries. One address can serve every account of a platform app, so each
 * item goes to its own account, and counts only if the signature fits that account's secret too.
 */
export async function acceptWebhook(context, address, request) {
  const addressed = await accountAt(context, address);
  const channel = channels[addressed.kind];
  if (!channel.isSigned(addressed.settings, request)) throw unauthorized('bad_signature');

  const items = itemsIn(context, channel, request.body);
  for (const externalId of new Set(items.map((item) => item.account))) {
    const isAddressed = externalId === undefined || externalId === addressed.externalId;
    const account = isAddressed
      ? addressed
      : await context.store.installation().channelAccounts.byExternalId(addressed.kind, externalId);
    if (isAddressed || (account && channel.isSigned(account.settings, request))) {
      await receive(
        context,
        account,
        items.filter((item) => item.account === externalId),
      );
    }
  }
}
