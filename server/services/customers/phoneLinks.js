import { phoneForms } from '../../../rules/phoneForms.js';
import { replyPhoneOf } from '../../repositories/replyAddress.js';
import { saveCustomer, mergeCustomer, pointConversationAt } from './updates.js';

/** A chat from a number that another customer had first. Only an agent can say that they are one. */
export const awaitsMerge = (conversation) =>
  conversation.customerPhone === null && replyPhoneOf(conversation) !== null;

/**
 * Links a chat to whoever has a number that the platform vouches for; their name and source stay.
 * If nobody has it, it fills a missing number or replaces `formerPhone`. A customer with any other
 * number keeps it and is not merged away.
 */
export async function linkPhone(tx, conversation, phoneE164, formerPhone) {
  const owner = await tx.customers.byPhone(phoneE164);
  if (owner?.id === conversation.customerId) return;

  const customer = await tx.customers.get(conversation.customerId);
  if (customer.phoneE164 && !phoneForms(customer.phoneE164).includes(formerPhone)) {
    if (owner) await pointConversationAt(tx, await tx.conversations.get(conversation.id), owner);
  } else if (owner) {
    await mergeCustomer(tx, customer, owner, null);
  } else {
    await saveCustomer(tx, customer, { phoneE164 });
  }
}
