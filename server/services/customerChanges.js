import { withCustomer } from '../repositories/organization/conversations.js';
import { announce } from './records.js';
import { changeConversation } from './timeline.js';

export const pointConversationAt = (change, conversation, customer) =>
  changeConversation(change, withCustomer(conversation, customer), {
    customerId: customer.id,
    searchText: customer.searchText,
  });

async function pointConversationsAt(change, fromId, customer) {
  for (const conversation of await change.conversations.ofCustomer(fromId))
    await pointConversationAt(change, conversation, customer);
}

/** Saves changes to a customer and tells the team, inbox rows included. */
export async function changeCustomer(change, customer, changes) {
  const changed = await change.customers.update(customer, changes);
  announce(change, 'customer', changed);
  await pointConversationsAt(change, changed.id, changed);
  return changed;
}

/**
 * Moves everything of `customer` to `survivor`, whose name, source and number stay; a survivor
 * without a number takes the other's. Returns the survivor.
 */
export async function mergeCustomer(change, customer, survivor, agentId) {
  const { customers, deals, tasks, orders, audit, events } = change;
  await pointConversationsAt(change, customer.id, survivor);
  for (const [name, records] of Object.entries({ deal: deals, task: tasks, order: orders })) {
    for (const moved of await records.moveAll(customer.id, survivor)) announce(change, name, moved);
  }
  await customers.forward(customer.id, survivor.id);
  await customers.remove(customer.id);
  await audit.add('customer.merged', agentId, { id: customer.id, intoId: survivor.id });
  events.add('customer.deleted', { id: customer.id, intoId: survivor.id });

  const { phoneE164 } = customer;
  return phoneE164 && !survivor.phoneE164
    ? changeCustomer(change, survivor, { phoneE164 })
    : survivor;
}
