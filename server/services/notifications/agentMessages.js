// What agents send to the shop's own accounts: link codes, and whatever follows in a linked chat.
import { channelLimits } from '../../../rules/channels.js';
import { alertCarriers } from '../../channels/alerts.js';
import { toJson } from '../../repositories/rows.js';
import { alertIdIn } from './alertDelivery.js';
import { digitsOfCodeIn, linkByCode } from './alertLinks.js';
import { alertText } from './alertTexts.js';

const idsOf = (account, customer) => alertCarriers[account.kind].chatIdsOf(customer);

const linksOf = (links, ids) =>
  links.filter(({ chatId, otherChatId }) => ids.includes(chatId) || ids.includes(otherChatId));

function chatOf(account, customer) {
  const [chatId, otherChatId = null] = idsOf(account, customer);
  return { accountId: account.id, chatId, otherChatId, address: toJson(customer.address) };
}

/** Each message from the agent opens the reply window, where the platform has one. */
function windowAfter({ now }, account, item) {
  const { replyWindowMs } = channelLimits[account.kind];
  return replyWindowMs ? Math.min(item.at || now, now) + replyWindowMs : null;
}

async function answerAgent(tx, account, item) {
  const chat = chatOf(account, item.customer);
  const windowEndsAt = windowAfter(tx, account, item);
  const digits = digitsOfCodeIn(item);
  const chatName = item.customer.name || channelLimits[account.kind].label;
  const isLinked = digits && (await linkByCode(tx, { ...chat, chatName, windowEndsAt }, digits));

  const links = linksOf(await tx.alertLinks.ofAccount(account.id), idsOf(account, item.customer));
  for (const link of links.filter((one) => windowEndsAt > one.windowEndsAt))
    await tx.alertLinks.update(link.agentId, { windowEndsAt, failure: null });

  const answer = isLinked ? 'linked' : digits ? 'badCode' : 'alertsOnly';
  const text = alertText(links[0]?.language ?? 'en', answer);
  await tx.alerts.add(chat, `answer:${item.externalId}`, text);
}

/** WhatsApp takes a message, and says only afterwards that it could not deliver it. */
async function noteFailure({ alerts, alertLinks }, { reference, reason }) {
  const alert = await alerts.get(alertIdIn(reference));
  if (alert?.agentId)
    await alertLinks.update(alert.agentId, { failure: reason ?? 'not delivered' });
}

async function followNewIds({ alertLinks }, account, links, successor) {
  for (const { agentId } of links) await alertLinks.update(agentId, chatOf(account, successor));
}

/** An account that was read for a webhook knows which chats are linked. */
function mayBeLinked(account, items) {
  const linked = account.linkedChatIds?.split(' ');
  return items.some(
    ({ customer }) => !linked || idsOf(account, customer).some((id) => linked.includes(id)),
  );
}

/** Answers link codes and linked agents' own messages, and returns the customers' items. */
export async function withoutAgentMessages({ store }, account, items) {
  if (!alertCarriers[account.kind]) return items;

  const readLinks = () => store.read(account.orgId).alertLinks.ofAccount(account.id);
  let links = mayBeLinked(account, items) ? await readLinks() : [];
  async function save(work) {
    await store.transaction(account.orgId, work);
    links = await readLinks();
  }

  const fromCustomers = [];
  for (const item of items) {
    const own = linksOf(links, idsOf(account, item.customer));
    if (item.kind === 'receipt') {
      if (!alertIdIn(item.reference)) fromCustomers.push(item);
      else if (item.status === 'failed') await save((tx) => noteFailure(tx, item));
    } else if (item.kind === 'newIds') {
      if (own.length > 0) await save((tx) => followNewIds(tx, account, own, item.successor));
      fromCustomers.push(item);
    } else if (own.length === 0 && !digitsOfCodeIn(item)) fromCustomers.push(item);
    // Their edits and reactions are dropped.
    else if (item.kind === 'message') await save((tx) => answerAgent(tx, account, item));
  }
  return fromCustomers;
}
