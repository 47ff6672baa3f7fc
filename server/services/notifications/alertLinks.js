import { randomInt } from 'node:crypto';
import { alertCarriers } from '../../channels/alerts.js';
import { conflict, ApiError } from '../../core/errors.js';
import { digest } from '../../core/secrets.js';
import { isoTime } from '../../repositories/rows.js';
import { saveAgent } from '../agents/agents.js';
import { callAccount } from '../channelAccounts/platformCalls.js';

const CODE_MS = 10 * 60_000;
// Sent by the bot's Start button or typed, in any case and with any separators.
const CODE = /^(?:\/start\s+)?alerts((?:[\s_.-]*\d){12})$/i;
const NO_ACCOUNT = { telegram: 'no_telegram_bot', whatsapp: 'no_whatsapp_number' };

export const digitsOfCodeIn = ({ text }) => CODE.exec(text?.trim() ?? '')?.[1].replace(/\D/g, '');

/** Of several accounts, one that works, and then one that has a template for alerts. */
async function bestAccount({ channelAccounts, alertTemplates }, channel) {
  const ranked = [];
  for (const account of await channelAccounts.list()) {
    if (account.kind !== channel || account.removedAt) continue;
    const { translations } = await alertTemplates.of(account.id);
    ranked.push({ account, rank: (account.problem ? 2 : 0) + (translations.length ? 0 : 1) });
  }
  return ranked.sort((a, b) => a.rank - b.rank)[0]?.account;
}

/** A one-time code for the agent to send to the shop's account. It replaces any earlier one. */
export async function offerLinkCode(context, agent, { channel, language }) {
  const account = await bestAccount(context.store.read(agent.orgId), channel);
  if (!account) throw conflict(NO_ACCOUNT[channel]);

  const digits = String(randomInt(1e12)).padStart(12, '0');
  const code = ['ALERTS', ...digits.match(/\d{4}/g)].join('-');
  const invite = (client) => alertCarriers[channel].invitation(client, code);
  const invitation = await callAccount(context, account, invite).catch(() => {
    throw new ApiError(502, 'platform_unreachable');
  });

  return context.store.transaction(agent.orgId, async ({ alertLinks, now }) => {
    const expiresAt = now + CODE_MS;
    await alertLinks.putCode({ agentId: agent.id, hash: digest(digits), language, expiresAt });
    return { code, ...invitation, expiresAt: isoTime(expiresAt) };
  });
}

/** An agent has one link, so that no alert comes by two routes. Tells whether the code was good. */
export async function linkByCode(tx, chat, digits) {
  const code = await tx.alertLinks.useCode(digest(digits));
  if (!code) return false;

  const { agentId, language } = code;
  const { cursor } = await tx.organization.get();
  const marks = { cursor, remindedUntil: tx.now, failure: null };
  await tx.alertLinks.put({ ...chat, ...marks, agentId, language });
  // Set for either channel: apps of version 1.0.0 acknowledge what they show only while it is.
  await saveAgent(tx, await tx.agents.get(agentId), { hasTelegramAlerts: 1 });
  const { kind } = await tx.channelAccounts.get(chat.accountId);
  await tx.audit.add('alerts.linked', agentId, { [`${kind}Name`]: chat.chatName });
  return true;
}

/** Does nothing to an agent who is not linked. */
export async function unlink(tx, agentId) {
  await tx.alertLinks.remove(agentId);
  const agent = await tx.agents.get(agentId);
  if (!agent.hasTelegramAlerts) return;
  await saveAgent(tx, agent, { hasTelegramAlerts: 0 });
  await tx.audit.add('alerts.unlinked', agentId);
}

export const unlinkAlerts = ({ store }, agent) =>
  store.transaction(agent.orgId, (tx) => unlink(tx, agent.id));
