export async function up({ table, index, column }) {
  await table('signIns', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    agentId: column.ownedBy('agents'),
    generation: column.counter,
    createdAt: column.integer,
    expiresAt: column.integer,
    endedAt: column.optionalInteger,
  });
  await index('signInsByAgent', 'signIns', ['agentId']);

  await table('tokens', {
    hash: column.id,
    signInId: column.ownedBy('signIns'),
    kind: column.text,
    generation: column.integer,
    expiresAt: column.integer,
  });
  await index('tokensBySignIn', 'tokens', ['signInId']);
}
