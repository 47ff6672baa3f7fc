import { conflict, found } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';

// `kind` is the name of a repository: customers, deals, tasks, orders or points.

export async function getRecord({ store }, agent, kind, id) {
  const records = store.read(agent.orgId)[kind];
  return records.view(found(await records.get(id)));
}

/** The customer to store something about. A form that was open during an erasure must not undo it. */
export async function unerasedCustomer({ customers }, id) {
  const customer = found(await customers.get(id));
  if (customer.erasedAt) throw conflict('customer_erased');
  return customer;
}

export async function listRecords({ store }, agent, kind, query) {
  const { agents, customers, [kind]: records } = store.read(agent.orgId);
  if (query.assigneeId) found(await agents.get(query.assigneeId));
  const ofCustomer = query.customerId && {
    customerId: found(await customers.get(query.customerId)).id,
  };
  return viewPage(await records.page({ ...query, ...ofCustomer }), records.view);
}

/**
 * Runs `create(tx)`, which gives `{record, isNew}`, unless this agent has sent `clientId`
 * before: then the record of that time is the answer.
 */
export function createOnce({ store }, agent, { kind, clientId }, create) {
  return store.transaction(agent.orgId, async (tx) => {
    const { creations, [kind]: records } = tx;
    const key = { agentId: agent.id, kind, clientId };
    const earlier = clientId && (await creations.find(key));
    if (earlier)
      return { record: records.view(found(await records.get(earlier.recordId))), isNew: false };

    const result = await create(tx);
    if (clientId && result.isNew) await creations.add(key, result.record.id);
    return result;
  });
}

/** Tells the team of a saved `customer`, `deal`, `task` or `order`, and returns its view. */
export function announce(tx, name, row) {
  const record = tx[`${name}s`].view(row);
  tx.events.add(`${name}.updated`, record);
  return record;
}
