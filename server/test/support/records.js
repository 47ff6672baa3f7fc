/** Lina Tran, a walk-in, unless `fields` say otherwise. */
export const addWalkIn = async (agent, fields) =>
  (
    await agent.post('/customers', {
      name: 'Lina Tran',
      phone: '090 123 4567',
      source: 'walk_in',
      ...fields,
    })
  ).body;

/** Posts an order of one line, 2 × 150.50 unless `qty` and `unitPrice` are given. */
export const postOrder = (agent, customerId, { qty = 2, unitPrice = '150.50', ...more } = {}) =>
  agent.post('/orders', { customerId, items: [{ name: 'Lotus tea', qty, unitPrice }], ...more });

export const listOf = async (agent, path) => (await agent.get(path)).body.items;

/** The Board as `rank name points` lines. */
export const boardOf = async (agent, period = 'month') =>
  (await listOf(agent, `/board?period=${period}`)).map(
    ({ rank, displayName, points }) => `${rank} ${displayName} ${points}`,
  );

export const auditOf = (shop, action) =>
  shop.server.context.store
    .read(shop.organization.id)
    .db.selectFrom('auditEntries')
    .select('agentId')
    .where('action', '=', action)
    .execute();
