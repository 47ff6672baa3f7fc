import { withCustomer } from '../repositories/organization/conversations.js';
import { changeConversation } from './timeline.js';

async function pointConversationsAt(change, fromId, customer) {
  for (const conversation of await change.conversations.ofCustomer(fromId)) {
    await changeConversation(change, withCustomer(conversation, customer), {
      customerId: customer.id,
    });
  }
}

/** Saves changes to a customer and tells the team, inbox rows included. */
export async function changeCustomer(change, customer, changes) {
  const changed = await change.customers.update(customer, changes);
  change.events.add('customer.updated', change.customers.view(changed));
  await pointConversationsAt(change, changed.id, changed);
  return changed;
}

/** Moves everything of `customer` to `survivor`, whose name and source stay. */
export async function mergeCustomer(change, customer, survivor, agentId) {
  await pointConversationsAt(change, customer.id, survivor);
  await change.customers.remove(customer.id);
  await change.audit.add('customer.merged', agentId, { id: customer.id, intoId: survivor.id });
  change.events.add('customer.deleted', { id: customer.id, intoId: survivor.id });
  return survivor;
}
