import { phoneForms } from '../../../rules/phoneForms.js';
import { found, invalid } from '../../core/errors.js';
import { addConversation, findConversation } from '../customers/identities.js';
import { storeReply } from './reply.js';
import { learnTemplate } from './templates.js';

async function chatWith(tx, account, customer) {
  const chats = await tx.conversations.ofCustomer(customer.id);
  const own = chats.find(({ accountId }) => accountId === account.id);
  if (own) return own;
  if (!customer.phoneE164) throw invalid('customer_has_no_phone');

  // The answer may come from another form of the number than the one that was dialled.
  const ids = phoneForms(customer.phoneE164).map((phone) => phone.slice(1));
  const person = { ids, address: { waId: ids[0], otherForms: ids.slice(1) } };
  const known = await findConversation(tx, account, person);
  const isStillTheirs = known && ids.includes(JSON.parse(known.address).waId);
  return isStillTheirs ? known : addConversation(tx, account, customer, person);
}

/** Writes first to a customer on WhatsApp, which only a template may do. Gives the chat's row. */
export async function startConversation(context, agent, customerId, { accountId, ...input }) {
  await learnTemplate(context, agent, accountId, input.template);
  return context.store.transaction(agent.orgId, async (tx) => {
    const { customers, channelAccounts, conversations } = tx;
    const customer = found(await customers.get(customerId));
    const account = found(await channelAccounts.get(accountId));
    if (account.removedAt) throw invalid('account_removed');
    if (account.kind !== 'whatsapp') throw invalid('templates_whatsapp_only');

    const { id } = await chatWith(tx, account, customer);
    const { isNew } = await storeReply(tx, agent, id, input);
    return { conversation: conversations.view(await conversations.get(id)), isNew };
  });
}
