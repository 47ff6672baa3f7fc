export async function up({ table, index, column }) {
  await table('organizations', {
    id: column.id,
    code: column.key,
    name: column.text,
    country: column.text,
    timezone: column.text,
    currency: column.text,
    cursor: column.counter,
    createdAt: column.integer,
  });
  await index('organizationsByCode', 'organizations', ['code'], (i) => i.unique());

  await table('agents', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    email: column.key,
    displayName: column.text,
    role: column.text,
    pushEnabled: column.integer,
    away: column.counter,
    passwordHash: column.text,
    mustChangePassword: column.counter,
    disabledAt: column.optionalInteger,
    createdAt: column.integer,
    version: column.integer,
  });
  await index('agentsByEmail', 'agents', ['orgId', 'email'], (i) => i.unique());

  await table(
    'events',
    {
      orgId: column.ownedBy('organizations'),
      cursor: column.integer,
      type: column.text,
      data: column.text,
      onlyFor: column.optionalKey,
      createdAt: column.integer,
    },
    (events) => events.addPrimaryKeyConstraint('eventsByCursor', ['orgId', 'cursor']),
  );

  await table('auditEntries', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    agentId: column.optionalKey,
    action: column.text,
    details: column.text,
    createdAt: column.integer,
  });
  await index('auditEntriesByTime', 'auditEntries', ['orgId', 'createdAt', 'id']);

  await table('leases', { name: column.id, holder: column.key, until: column.integer });
}
