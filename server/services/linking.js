import { phoneForms } from '../../rules/phoneForms.js';
import { changeCustomer, mergeCustomer } from './customerChanges.js';

/**
 * Links a chat to whoever has a number that the platform vouches for; their name and source stay.
 * If nobody has it, it fills a missing number or replaces `formerPhone`, never one an agent typed.
 */
export async function linkPhone(change, conversation, phoneE164, formerPhone) {
  const owner = await change.customers.byPhone(phoneE164);
  if (owner?.id === conversation.customerId) return;

  const customer = await change.customers.get(conversation.customerId);
  if (owner) await mergeCustomer(change, customer, owner, null);
  else if (!customer.phoneE164 || phoneForms(customer.phoneE164).includes(formerPhone))
    await changeCustomer(change, customer, { phoneE164 });
}
