import { randomInt } from 'node:crypto';
import { botName, startUrl } from '../../channels/telegram/alerts.js';
import { conflict, ApiError } from '../../core/errors.js';
import { digest } from '../../core/secrets.js';
import { isoTime } from '../../repositories/rows.js';
import { saveAgent } from '../agents/agents.js';
import { alertText } from './alertTexts.js';
import { callAccount } from '../channelAccounts/platformCalls.js';

const CODE_MS = 10 * 60_000;
// Sent by the bot's Start button or typed, in any case and with any separators.
const CODE = /^(?:\/start\s+)?alerts((?:[\s_.-]*\d){12})$/i;

const digitsOfCodeIn = ({ text }) => CODE.exec(text?.trim() ?? '')?.[1].replace(/\D/g, '');

async function botsOf({ channelAccounts }) {
  const accounts = await channelAccounts.list();
  const bots = accounts.filter(({ kind, removedAt }) => kind === 'telegram' && !removedAt);
  return bots.sort((a, b) => Boolean(a.problem) - Boolean(b.problem));
}

export async function describeAlerts({ store }, agent) {
  const scope = store.read(agent.orgId);
  const [bots, link] = [await botsOf(scope), await scope.alertLinks.of(agent.id)];
  const isLinked = bots.some(({ id }) => id === link?.accountId);
  return { available: bots.length > 0, linkedTo: isLinked ? link.chatName : null };
}

/** A one-time code for the agent to send to the organization's bot. It replaces any earlier one. */
export async function offerLinkCode(context, agent, language) {
  const [bot] = await botsOf(context.store.read(agent.orgId));
  if (!bot) throw conflict('no_telegram_bot');
  const name = await callAccount(context, bot, botName).catch(() => {
    throw new ApiError(502, 'platform_unreachable');
  });

  const digits = String(randomInt(1e12)).padStart(12, '0');
  const code = ['ALERTS', ...digits.match(/\d{4}/g)].join('-');
  return context.store.transaction(agent.orgId, async ({ alertLinks, now }) => {
    const expiresAt = now + CODE_MS;
    await alertLinks.putCode({ agentId: agent.id, hash: digest(digits), language, expiresAt });
    return { code, bot: name, url: startUrl(name, code), expiresAt: isoTime(expiresAt) };
  });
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

async function linkByCode(tx, chat, chatName, digits) {
  const code = await tx.alertLinks.useCode(digest(digits));
  if (!code) return null;

  const { agentId, language } = code;
  const { cursor } = await tx.organization.get();
  const link = { ...chat, agentId, chatName, language, cursor, remindedUntil: tx.now };
  await tx.alertLinks.put(link);
  await saveAgent(tx, await tx.agents.get(agentId), { hasTelegramAlerts: 1 });
  await tx.audit.add('alerts.linked', agentId, { telegramName: chatName });
  return link;
}

const chatIdOf = (item) => item.customer.address.chatId;

/** Answers a message, and tells whether its chat is then linked. Edits and reactions are dropped. */
async function answerAgent(tx, account, item) {
  if (item.kind !== 'message') return false;
  const chat = { accountId: account.id, chatId: chatIdOf(item) };
  const digits = digitsOfCodeIn(item);
  const linked = digits && (await linkByCode(tx, chat, item.customer.name || 'Telegram', digits));
  const [link] = await tx.alertLinks.inChats(account.id, [chat.chatId]);
  const answer = linked ? 'linked' : digits ? 'badCode' : 'alertsOnly';
  await tx.alerts.add(chat, `answer:${item.externalId}`, alertText(link?.language ?? 'en', answer));
  return link !== undefined;
}

/** Answers link codes and linked agents' own messages to the bot, and returns the customers' items. */
export async function withoutAgentMessages({ store }, account, items) {
  if (account.kind !== 'telegram' || items.length === 0) return items;

  const chatIds = [...new Set(items.map(chatIdOf))];
  const links = await store.read(account.orgId).alertLinks.inChats(account.id, chatIds);
  const linkedChats = new Set(links.map(({ chatId }) => chatId));
  const fromCustomers = [];
  for (const item of items) {
    if (!linkedChats.has(chatIdOf(item)) && !digitsOfCodeIn(item)) fromCustomers.push(item);
    else if (await store.transaction(account.orgId, (tx) => answerAgent(tx, account, item)))
      linkedChats.add(chatIdOf(item));
  }
  return fromCustomers;
}
