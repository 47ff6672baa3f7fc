import { channels } from '../../channels/index.js';
import { AccountRejection } from '../../channels/outcomes.js';
import { HEALTHY, problemOf, recordHealth } from './health.js';
import { openStoredClient, removedAccount } from './client.js';

export const webhookPath = ({ kind, id }) => `/webhooks/${kind}/${id}`;

export const webhookUrlOf = ({ settings }, account) =>
  settings.publicUrl ? settings.publicUrl + webhookPath(account) : null;

/**
 * Every call to a platform goes through here, as `use(client)`. It keeps the account's tokens fresh,
 * its secrets out of errors and its health up to date, and refuses for a removed account.
 */
export async function callAccount(context, account, use, { signal } = {}) {
  if (account.removedAt) throw removedAccount();
  const client = openStoredClient(context, account, signal);
  // What the platform did matters more to the caller than our note of it.
  const record = (health) =>
    recordHealth(context, client.latest(), health).catch((err) =>
      context.log.error({ err }, "an account's health could not be recorded"),
    );

  try {
    const result = await client.run(use);
    if (client.ruledOut.has(account.problem)) await record(HEALTHY);
    return result;
  } catch (error) {
    if (error instanceof AccountRejection) await record(problemOf(account.kind, error));
    throw error;
  }
}

/** Checks an account's settings with its platform and subscribes the webhook. */
export const connectAccount = (context, account) =>
  callAccount(context, account, (client) =>
    channels[account.kind].connect(client, {
      webhookUrl: webhookUrlOf(context, account),
      insist: true,
    }),
  );
