import { phoneForms } from '../../rules/phoneForms.js';
import { changeCustomer, mergeCustomer, pointConversationAt } from './customerChanges.js';

/**
 * Links a chat to whoever has a number that the platform vouches for; their name and source stay.
 * If nobody has it, it fills a missing number or replaces `formerPhone`. A customer with any other
 * number keeps it and is not merged away.
 */
export async function linkPhone(change, conversation, phoneE164, formerPhone) {
  const owner = await change.customers.byPhone(phoneE164);
  if (owner?.id === conversation.customerId) return;

  const customer = await change.customers.get(conversation.customerId);
  if (customer.phoneE164 && !phoneForms(customer.phoneE164).includes(formerPhone)) {
    if (owner)
      await pointConversationAt(change, await change.conversations.get(conversation.id), owner);
  } else if (owner) {
    await mergeCustomer(change, customer, owner, null);
  } else {
    await changeCustomer(change, customer, { phoneE164 });
  }
}
