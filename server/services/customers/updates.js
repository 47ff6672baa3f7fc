import { withCustomer } from '../../repositories/organization/conversations.js';
import { announce } from '../shared/records.js';
import { saveConversation } from '../conversations/timeline.js';

export const pointConversationAt = (tx, conversation, customer) =>
  saveConversation(tx, withCustomer(conversation, customer), {
    customerId: customer.id,
    searchText: customer.searchText,
  });

async function pointConversationsAt(tx, fromId, customer) {
  for (const conversation of await tx.conversations.ofCustomer(fromId))
    await pointConversationAt(tx, conversation, customer);
}

/** Saves changes to a customer and tells the team, inbox rows included. */
export async function saveCustomer(tx, customer, changes) {
  const changed = await tx.customers.update(customer, changes);
  announce(tx, 'customer', changed);
  await pointConversationsAt(tx, changed.id, changed);
  return changed;
}

/** What the survivor of a merge takes from the other record, so that nothing of it is lost. */
function inherited(customer, survivor) {
  const people = [...survivor.aliases, customer, ...customer.aliases]
    .map(({ name, phoneE164 }) => ({ name, phoneE164 }))
    .filter(({ name, phoneE164 }) => name !== survivor.name || phoneE164);
  const address = survivor.address ?? customer.address;
  const notes = [survivor.notes, customer.notes, customer.address !== address && customer.address];
  return {
    phoneE164: survivor.phoneE164 ?? customer.phoneE164,
    address,
    notes: [...new Set(notes.filter(Boolean))].join('\n') || null,
    aliases: JSON.stringify(people),
  };
}

/**
 * Moves everything of `customer` to `survivor`, whose name, source and number stay; a survivor
 * without a number takes the other's. Returns the survivor.
 */
export async function mergeCustomer(tx, customer, survivor, agentId) {
  const { customers, deals, tasks, orders, audit, events } = tx;
  await pointConversationsAt(tx, customer.id, survivor);
  for (const [name, records] of Object.entries({ deal: deals, task: tasks, order: orders })) {
    for (const moved of await records.moveAll(customer.id, survivor)) announce(tx, name, moved);
  }
  await customers.forward(customer.id, survivor.id);
  await customers.remove(customer.id);
  await audit.add('customer.merged', agentId, { id: customer.id, intoId: survivor.id });
  events.add('customer.deleted', { id: customer.id, intoId: survivor.id });

  return saveCustomer(tx, survivor, inherited(customers.view(customer), customers.view(survivor)));
}
