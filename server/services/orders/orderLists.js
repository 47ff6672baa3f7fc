import { MAX_DISPATCHED } from '../../../rules/orders.js';
import { startOfDay } from '../../../rules/timeZones.js';
import { found, invalid } from '../../core/errors.js';
import { viewPage } from '../../repositories/paging.js';

/** A list's filters as the repository takes them, with days cut in the organization's zone. */
export async function orderFilters({ organization, customers }, { from, to, ...filters }) {
  if (from && to && from > to) throw invalid('dates_reversed', { field: 'to' });
  const { timezone, country } = from || to || filters.q ? await organization.get() : {};
  return {
    ...filters,
    country,
    customerId: filters.customerId && found(await customers.get(filters.customerId)).id,
    since: from && startOfDay(from, timezone),
    before: to && startOfDay(to, timezone, 1),
  };
}

export async function listOrders({ store }, agent, query) {
  const scope = store.read(agent.orgId);
  return viewPage(await scope.orders.page(await orderFilters(scope, query)), scope.orders.view);
}

export async function sumOrders({ store }, agent, query) {
  const scope = store.read(agent.orgId);
  return scope.orders.sums(await orderFilters(scope, query));
}

/** As many of a list's orders as can be dispatched at once. A `nextCursor` tells of more. */
export const listBatch = (context, agent, query) =>
  listOrders(context, agent, { ...query, limit: MAX_DISPATCHED });

export async function listSoldItems({ store }, agent, query) {
  return { items: await store.read(agent.orgId).soldItems.mostSold(query), nextCursor: null };
}

/** Who the customer's last order with an address went to, or null. */
export async function lastRecipient({ store }, agent, customerId) {
  const { customers, orders } = store.read(agent.orgId);
  const order = await orders.lastAddressed(found(await customers.get(customerId)).id);
  return { recipient: order ? orders.view(order).recipient : null };
}
