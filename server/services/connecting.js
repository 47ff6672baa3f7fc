import { channels } from '../channels/index.js';
import { AccountRefused } from '../channels/outcomes.js';
import { HEALTHY, problemOf, recordHealth } from './health.js';
import { openStoredLine, removedAccount } from './lines.js';

export const webhookPath = ({ kind, id }) => `/webhooks/${kind}/${id}`;

export const webhookUrlOf = ({ settings }, account) =>
  settings.publicUrl ? settings.publicUrl + webhookPath(account) : null;

/**
 * Every call to a platform goes through here, as `use(line)`. It keeps the account's tokens fresh,
 * its secrets out of errors and its health up to date, and refuses for a removed account.
 */
export async function callAccount(context, account, use, { signal } = {}) {
  if (account.removedAt) throw removedAccount();
  const line = openStoredLine(context, account, signal);
  // What the platform did matters more to the caller than our note of it.
  const record = (health) =>
    recordHealth(context, line.latest(), health).catch((err) =>
      context.log.error({ err }, "an account's health could not be recorded"),
    );

  try {
    const result = await line.run(use);
    if (line.ruledOut.has(account.problem)) await record(HEALTHY);
    return result;
  } catch (error) {
    if (error instanceof AccountRefused) await record(problemOf(account.kind, error));
    throw error;
  }
}

/** Checks an account's settings with its platform and subscribes the webhook. */
export const connectAccount = (context, account) =>
  callAccount(context, account, (line) =>
    channels[account.kind].connect(line, {
      webhookUrl: webhookUrlOf(context, account),
      insist: true,
    }),
  );
