import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isSecretSetting } from '../../channels/fields.js';
import { channels } from '../../channels/index.js';
import { RetryableError, ChatRejection } from '../../channels/outcomes.js';

const LEASE_MARGIN_MS = 5000;
const LOOK_AGAIN_MS = 50;
// Masking anything shorter would garble the reason, and no platform issues one.
const SHORTEST_SECRET = 6;

export const removedAccount = () =>
  new ChatRejection('account_removed', { code: 'account_removed' });

/** Tokens are renewed at half their life, which leaves hours for trying again. */
export const renewalTime = ({ clock }, lastsMs) => clock() + Math.round(lastsMs / 2);

/** Platforms quote what they turn down: Meta answers "Malformed access token EAAB…". */
function hideSecrets(error, ...allSettings) {
  for (const [name, value] of allSettings.flatMap(Object.entries)) {
    if (!isSecretSetting(name) || value.length < SHORTEST_SECRET) continue;
    if (!error.message.includes(value)) continue;
    error.stack = error.stack.replaceAll(value, `[${name}]`);
    error.message = error.message.replaceAll(value, `[${name}]`);
  }
  return error;
}

/**
 * What a channel is handed to call its platform. A call that succeeds tells `ruleOut` which problems
 * the account cannot have, and `renew()` replaces the tokens in `settings`.
 */
export function openClient(context, kind, settings, signal) {
  const ruledOut = new Set();
  const client = {
    settings,
    signal,
    ruledOut,
    timeoutMs: context.settings.platformTimeoutMs,
    ruleOut: (problem) => ruledOut.add(problem),

    async renew() {
      client.settings = { ...client.settings, ...(await channels[kind].renew(client)).tokens };
    },

    async run(use) {
      try {
        return await use(client);
      } catch (error) {
        throw hideSecrets(error, settings, client.settings);
      }
    },
  };
  return client;
}

/** Renews a stored account's tokens, unless another call or process does. Gives the account after. */
async function renewOnce(context, { id, orgId, kind }, client) {
  const { store } = context;
  const lease = [`renew:${id}`, randomUUID()];
  const leaseMs = client.timeoutMs + LEASE_MARGIN_MS;
  const deadline = performance.now() + client.timeoutMs;
  while (!(await store.installationTransaction(({ leases }) => leases.hold(...lease, leaseMs)))) {
    if (performance.now() > deadline) throw new RetryableError('the token is still being renewed');
    await sleep(LOOK_AGAIN_MS);
  }

  try {
    const existing = await store.read(orgId).channelAccounts.get(id);
    if (existing.removedAt) throw removedAccount();
    if (existing.settings.accessToken !== client.settings.accessToken) return existing;

    const { tokens, lastsMs } = await channels[kind].renew(client);
    return await store.transaction(orgId, async ({ channelAccounts }) => {
      const latest = await channelAccounts.get(id);
      // An administrator's change in the meantime wins.
      if (latest.settings.refreshToken !== existing.settings.refreshToken) return latest;
      return channelAccounts.update(id, {
        settings: { ...latest.settings, ...tokens },
        renewAt: renewalTime(context, lastsMs),
      });
    });
  } finally {
    await store.installationTransaction(({ leases }) => leases.release(...lease));
  }
}

/** A client whose renewed tokens are stored. `latest()` is the account as the client last knew it. */
export function openStoredClient(context, account, signal) {
  let latest = account;
  const client = openClient(context, account.kind, account.settings, signal);
  client.latest = () => latest;
  client.renew = async () => {
    latest = await renewOnce(context, account, client);
    const { accessToken, refreshToken } = latest.settings;
    client.settings = { ...client.settings, accessToken, refreshToken };
  };
  return client;
}
