import { phoneForms } from '../../../rules/phoneForms.js';
import { conflict, found, invalid } from '../../core/errors.js';
import { hasGivenUpNumber, replyPhoneOf } from '../../repositories/replyAddress.js';
import { addConversation, findConversation, giveUpNumber } from '../customers/identities.js';
import { awaitsMerge } from '../customers/phoneLinks.js';
import { storeReply } from './reply.js';
import { learnTemplate } from './templates.js';

/** The chat whose replies go to the customer's number, or else theirs that never showed one. */
async function chatWith(tx, account, customer) {
  const forms = customer.phoneE164 ? phoneForms(customer.phoneE164) : [];
  const isAtNumber = (chat) => forms.includes(replyPhoneOf(chat));
  const hidesNumber = (chat) => !replyPhoneOf(chat) && !hasGivenUpNumber(chat);
  const chats = await tx.conversations.ofCustomer(customer.id);
  const onAccount = chats.filter(({ accountId }) => accountId === account.id);
  const own =
    onAccount.find(isAtNumber) ??
    onAccount.find((chat) => !customer.phoneE164 || hidesNumber(chat));
  if (own) return own;
  if (!customer.phoneE164) throw invalid('customer_has_no_phone');

  // The answer may come from another form of the number than the one that was dialled.
  const ids = forms.map((phone) => phone.slice(1));
  const person = { ids, address: { waId: ids[0], otherForms: ids.slice(1) } };
  const known = await findConversation(tx, account, person);
  if (known && isAtNumber(known)) {
    if (awaitsMerge(known)) throw conflict('number_has_new_holder', { conversationId: known.id });
    // The number moves on; what was said at it stays with the customer who said it.
    await giveUpNumber(tx, known);
  }
  return addConversation(tx, account, customer, person);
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
