import { channels } from '../../channels/index.js';
import { found, ApiError } from '../../core/errors.js';
import { callAccount } from '../channelAccounts/platformCalls.js';

// Meta allows a new account 200 such calls an hour.
const FRESH_MS = 60_000;

async function approvedTemplates(context, account) {
  const { store } = context;
  const { listTemplates: list } = channels[account.kind];
  if (!list) return [];
  const kept = await store.read(account.orgId).templateLists.get(account.id);
  if (kept && Math.abs(context.clock() - kept.fetchedAt) < FRESH_MS) return kept.templates;

  const templates = await callAccount(context, account, list).catch((error) => {
    // The platform has the last word on a send, so an older list is better than none.
    if (kept && error.problem !== 'moved') return kept.templates;
    throw new ApiError(502, 'templates_unavailable', { reason: error.message });
  });
  await store.transaction(account.orgId, ({ templateLists }) =>
    templateLists.save(account.id, templates),
  );
  return templates;
}

export async function listTemplates(context, agent, accountId) {
  const account = found(await context.store.read(agent.orgId).channelAccounts.get(accountId));
  const templates = await approvedTemplates(context, account);
  return {
    items: templates.map(({ name, language, text, fields, header }) => ({
      name,
      language,
      text,
      fields,
      header,
    })),
    nextCursor: null,
  };
}

/** Asks the platform for a template that we have not seen, since a transaction cannot wait on it. */
export async function learnTemplate(context, agent, accountId, { name, language }) {
  const kept = await context.store.read(agent.orgId).templateLists.get(accountId);
  const isKnown = kept?.templates.some((one) => one.name === name && one.language === language);
  if (!isKnown) await listTemplates(context, agent, accountId);
}
