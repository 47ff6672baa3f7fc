const whenSet = (name) => (index) => index.where(name, 'is not', null);

export async function up({ table, index, addColumn, column }) {
  const addColumns = async (name, columns) => {
    for (const [columnName, type] of Object.entries(columns))
      await addColumn(name, columnName, type);
  };

  await addColumns('messages', {
    referral: column.optionalText,
    quoteId: column.optionalKey,
    // JSON: a glimpse of the quoted message, so that a page needs no second query.
    quote: column.optionalText,
    reactions: column.optionalText,
    reactedAt: column.optionalInteger,
    editedAt: column.optionalInteger,
    deletedAt: column.optionalInteger,
    // JSON that only the channel reads: a template as it goes on the wire.
    template: column.optionalText,
    // The platform's id for a caption that went in a call of its own.
    captionExternalId: column.optionalKey,
    // Raised by each Retry, so that a receipt counts only for its own attempt.
    attempt: column.counter,
    sentAt: column.optionalInteger,
  });
  await index(
    'messagesFailed',
    'messages',
    ['conversationId', 'failureCode', 'seq'],
    whenSet('failureCode'),
  );
  await index('messagesByQuote', 'messages', ['quoteId'], whenSet('quoteId'));
  await index(
    'messagesByCaptionId',
    'messages',
    ['conversationId', 'captionExternalId'],
    whenSet('captionExternalId'),
  );

  await addColumns('conversations', {
    lastMessageType: column.optionalText,
    customerWroteAt: column.optionalInteger,
    // JSON: edits, deletions and reactions that arrived before their message.
    earlyAmendments: column.optionalText,
  });

  // JSON: receipts and echoes that arrived while the call was in flight.
  await addColumn('deliveries', 'held', column.optionalText);

  await table('media', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    type: column.text,
    name: column.optionalText,
    mimeType: column.text,
    size: column.integer,
    width: column.optionalInteger,
    height: column.optionalInteger,
    uploadedBy: column.optionalKey,
    // When to remove it: set on an upload until it is sent, and on a deleted message's files.
    discardAt: column.optionalInteger,
  });
  await index('mediaByDiscardTime', 'media', ['discardAt'], whenSet('discardAt'));

  // What is still to be fetched from a platform after a message was stored: a file or a name.
  await table('lookups', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    conversationId: column.ownedBy('conversations'),
    accountId: column.key,
    kind: column.text,
    sealedDetails: column.text,
    tries: column.counter,
    runAt: column.integer,
  });
  await index('lookupsByTime', 'lookups', ['runAt']);

  await table('templateLists', {
    accountId: column.id,
    orgId: column.ownedBy('organizations'),
    templates: column.text,
    fetchedAt: column.integer,
  });
}
