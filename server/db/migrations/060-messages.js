const uniqueWhenSet = (name) => (index) => index.unique().where(name, 'is not', null);

export async function up({ table, index, column }) {
  await table('messages', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    conversationId: column.ownedBy('conversations'),
    seq: column.integer,
    kind: column.text,
    direction: column.text,
    text: column.text,
    // JSON for whatever is not plain text, told apart by its `type`.
    content: column.optionalText,
    attachments: column.optionalText,
    sentBy: column.optionalKey,
    clientId: column.optionalKey,
    externalId: column.optionalKey,
    state: column.text,
    failureCode: column.optionalText,
    failureReason: column.optionalText,
    deliveredAt: column.optionalInteger,
    readAt: column.optionalInteger,
    createdAt: column.integer,
    version: column.integer,
  });
  await index('messagesBySeq', 'messages', ['conversationId', 'seq'], (i) => i.unique());
  await index(
    'messagesByClientId',
    'messages',
    ['conversationId', 'clientId'],
    uniqueWhenSet('clientId'),
  );
  await index(
    'messagesByExternalId',
    'messages',
    ['conversationId', 'externalId'],
    uniqueWhenSet('externalId'),
  );

  await table('deliveries', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    messageId: column.ownedBy('messages'),
    conversationId: column.key,
    accountId: column.key,
    position: column.integer,
    tries: column.counter,
    runAt: column.integer,
    // Set while a call to the platform may be in flight.
    leasedUntil: column.optionalInteger,
  });
  await index('deliveriesByMessage', 'deliveries', ['messageId'], (i) => i.unique());
  await index('deliveriesInOrder', 'deliveries', ['conversationId', 'position'], (i) => i.unique());
}
