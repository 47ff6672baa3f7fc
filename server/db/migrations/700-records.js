export async function up({ table, index, addColumn, column }) {
  const orgId = column.ownedBy('organizations');
  const ofCustomer = {
    id: column.id,
    orgId,
    customerId: column.ownedBy('customers'),
    createdAt: column.integer,
    version: column.integer,
  };

  // The search text starts with the folded name, so this is the alphabetical order.
  await index('customersByName', 'customers', ['orgId', 'searchText', 'id']);
  await addColumn('organizations', 'customerCount', column.counter);

  await table('mergedCustomers', { id: column.id, orgId, intoId: column.ownedBy('customers') });
  await index('mergedCustomersBySurvivor', 'mergedCustomers', ['intoId']);

  await table(
    'creations',
    {
      orgId,
      agentId: column.key,
      kind: column.key,
      clientId: column.key,
      recordId: column.key,
    },
    (creations) =>
      creations.addPrimaryKeyConstraint('creationsByClientId', ['agentId', 'kind', 'clientId']),
  );

  await table('deals', {
    ...ofCustomer,
    title: column.text,
    amountCents: column.integer,
    stage: column.text,
    expectedClose: column.optionalText,
    ownerId: column.key,
  });
  await index('dealsByTime', 'deals', ['orgId', 'createdAt', 'id']);
  await index('dealsByCustomer', 'deals', ['customerId', 'orgId', 'createdAt', 'id']);

  await table('tasks', {
    ...ofCustomer,
    title: column.text,
    dueAt: column.integer,
    remindAt: column.optionalInteger,
    assigneeId: column.key,
    done: column.integer,
    doneAt: column.optionalInteger,
  });
  await index('tasksByDue', 'tasks', ['orgId', 'dueAt', 'id']);
  await index('tasksByDone', 'tasks', ['orgId', 'done', 'dueAt', 'id']);
  await index('tasksByAssignee', 'tasks', ['orgId', 'assigneeId', 'done', 'dueAt', 'id']);
  await index('tasksByCustomer', 'tasks', ['customerId', 'orgId', 'dueAt', 'id']);

  await table('orders', {
    ...ofCustomer,
    conversationId: column.optionalKey,
    source: column.text,
    // JSON. Prices are decimal strings: with four decimals the largest would not fit a number.
    items: column.text,
    totalCents: column.integer,
    points: column.integer,
    deliveryNote: column.text,
    status: column.text,
    createdBy: column.key,
    cancelledAt: column.optionalInteger,
    cancelledBy: column.optionalKey,
  });
  await index('ordersByTime', 'orders', ['orgId', 'createdAt', 'id']);
  await index('ordersByStatus', 'orders', ['orgId', 'status', 'createdAt', 'id']);
  await index('ordersBySource', 'orders', ['orgId', 'source', 'createdAt', 'id']);
  await index('ordersByBoth', 'orders', ['orgId', 'status', 'source', 'createdAt', 'id']);
  await index('ordersByCustomer', 'orders', ['customerId', 'orgId', 'createdAt', 'id']);

  await table('pointEntries', {
    id: column.id,
    orgId,
    agentId: column.key,
    orderId: column.key,
    delta: column.integer,
    createdAt: column.integer,
  });
  await index('pointEntriesByTime', 'pointEntries', ['orgId', 'createdAt', 'id']);

  // The sums of the entries. A period is a month in the organization's zone (2027-01) or `all`.
  await table(
    'pointTotals',
    { orgId, period: column.key, agentId: column.key, points: column.integer },
    (totals) =>
      totals.addPrimaryKeyConstraint('pointTotalsByPeriod', ['orgId', 'period', 'agentId']),
  );
}
