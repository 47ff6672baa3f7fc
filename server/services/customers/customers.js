import { deletionProblem } from '../../../rules/customers.js';
import { mayMerge } from '../../../rules/permissions.js';
import { conflict, forbidden, found, invalid, notFound } from '../../core/errors.js';
import { saveCustomer, mergeCustomer } from './updates.js';
import { phoneFrom } from '../shared/phones.js';
import { announce, createOnce, unerasedCustomer } from '../shared/records.js';

export async function countCustomers({ store }, agent) {
  return { count: (await store.read(agent.orgId).organization.get()).customerCount };
}

export async function conversationsOfCustomer({ store }, agent, id) {
  const { customers, conversations } = store.read(agent.orgId);
  const rows = await conversations.ofCustomer(found(await customers.get(id)).id);
  return { items: rows.map(conversations.view), nextCursor: null };
}

/** Adds a customer who did not come by chat, or gives the one who already has that number. */
export function addCustomer(context, agent, { phone, clientId, ...given }) {
  return createOnce(context, agent, { kind: 'customers', clientId }, async (tx) => {
    const { customers } = tx;
    const phoneE164 = await phoneFrom(tx, phone);
    const known = await customers.byPhone(phoneE164);
    if (known) return { record: { ...customers.view(known), existing: true }, isNew: false };

    const fields = { ...given, namedBy: 'agent', phoneE164, createdBy: agent.id };
    return { record: announce(tx, 'customer', await customers.add(fields)), isNew: true };
  });
}

export function editCustomer({ store }, agent, id, { phone, ...changes }) {
  return store.transaction(agent.orgId, async (tx) => {
    const { customers } = tx;
    const customer = await unerasedCustomer(tx, id);
    if (changes.name && changes.name !== customer.name) changes.namedBy = 'agent';
    if (phone !== undefined) {
      changes.phoneE164 = await phoneFrom(tx, phone);
      const holder = await customers.byPhone(changes.phoneE164);
      if (holder && holder.id !== customer.id)
        throw conflict('phone_taken', { field: 'phone', customerId: holder.id, name: holder.name });
    }
    return customers.view(await saveCustomer(tx, customer, changes));
  });
}

/** Repeating a merge changes nothing and gives the survivor again. */
export function mergeCustomers({ store }, agent, id, intoId) {
  return store.transaction(agent.orgId, async (tx) => {
    const { customers } = tx;
    const customer = found(await customers.get(id));
    const survivor = found(await customers.get(intoId));
    if (id === intoId) throw invalid('merge_into_self');
    if (customer.id === survivor.id) return customers.view(survivor);
    // An old id must not merge away, or below delete, a record that the agent never chose.
    if (customer.id !== id) throw notFound();
    if (customer.erasedAt || survivor.erasedAt) throw conflict('customer_erased');
    if (!mayMerge(agent, customer)) throw forbidden('merge_needs_lead');
    return customers.view(await mergeCustomer(tx, customer, survivor, agent.id));
  });
}

/** Deletes a customer who has no orders or conversations, with their deals and tasks. */
export function deleteCustomer({ store }, agent, id) {
  return store.transaction(agent.orgId, async (tx) => {
    const { customers, conversations, deals, tasks, orders, audit, events } = tx;
    if ((await customers.get(id))?.id !== id) throw notFound();
    const problem = deletionProblem({
      hasOrders: (await orders.page({ customerId: id, limit: 1 })).items.length > 0,
      hasConversations: (await conversations.ofCustomer(id)).length > 0,
    });
    if (problem) throw conflict(problem);

    for (const deal of await deals.ofCustomer(id)) events.add('deal.deleted', { id: deal.id });
    for (const task of await tasks.ofCustomer(id)) events.add('task.deleted', { id: task.id });
    events.blank(await customers.idsOf(id));
    await customers.remove(id);
    await audit.add('customer.deleted', agent.id, { id });
    events.add('customer.deleted', { id, intoId: null });
  });
}
