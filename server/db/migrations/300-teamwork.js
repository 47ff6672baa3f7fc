const SORT_COLUMNS = { Latest: 'lastMessageAt', Waiting: 'waitRank' };

/** Each filter, sort and search of the Inbox reads a few runs of one of these, already in order. */
async function indexInbox(index, table, owner) {
  for (const [sort, column] of Object.entries(SORT_COLUMNS)) {
    const run = ['shelf', 'channel', column, 'id', 'searchText'];
    await index(`${table}${sort}`, table, [owner, ...run]);
    await index(`${table}${sort}ByAssignee`, table, [owner, 'assigneeId', ...run]);
  }
}

export async function up({ db, table, addColumn, index, column }) {
  await addColumn('organizations', 'roundRobin', column.counter);
  await addColumn('agents', 'lastTurn', column.counter);
  await addColumn('messages', 'mentions', column.optionalText);

  await addColumn('conversations', 'spam', column.counter);
  await addColumn('conversations', 'snoozed', column.counter);
  await addColumn('conversations', 'snoozedUntil', column.optionalInteger);
  await addColumn('conversations', 'labelIds', column.optionalText);
  // Both follow from other columns, and are stored so that they can be indexed.
  await addColumn('conversations', 'shelf', column.optionalKey);
  await addColumn('conversations', 'waitRank', column.counter);
  // A copy of the customer's, so that a search can read down the Inbox's own indexes.
  await addColumn('conversations', 'searchText', column.optionalKey);
  await db.schema.dropIndex('conversationsByAssignee').execute();
  await indexInbox(index, 'conversations', 'orgId');
  await index('conversationsBySnooze', 'conversations', ['snoozedUntil'], (i) =>
    i.where('snoozedUntil', 'is not', null),
  );

  await table('labels', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    name: column.text,
    tone: column.text,
    version: column.integer,
  });
  await index('labelsByOrganization', 'labels', ['orgId']);

  // A labelled conversation's place in the Inbox, once per label.
  await table(
    'labelled',
    {
      id: column.ownedBy('conversations'),
      labelId: column.ownedBy('labels'),
      orgId: column.ownedBy('organizations'),
      assigneeId: column.optionalKey,
      shelf: column.key,
      channel: column.text,
      lastMessageAt: column.integer,
      waitRank: column.integer,
      searchText: column.key,
    },
    (labelled) => labelled.addPrimaryKeyConstraint('labelledByConversation', ['id', 'labelId']),
  );
  await indexInbox(index, 'labelled', 'labelId');

  // An empty `labelId` counts every conversation, and an empty `assigneeId` the unassigned.
  const countedBy = ['orgId', 'labelId', 'assigneeId', 'shelf', 'channel'];
  await table(
    'inboxCounts',
    {
      orgId: column.ownedBy('organizations'),
      labelId: column.key,
      assigneeId: column.key,
      shelf: column.key,
      channel: column.key,
      total: column.integer,
      unread: column.integer,
    },
    (counts) => counts.addPrimaryKeyConstraint('inboxCountsByPlace', countedBy),
  );

  await table('savedReplies', {
    id: column.id,
    orgId: column.ownedBy('organizations'),
    shortcut: column.text,
    text: column.text,
    version: column.integer,
  });
  await index('savedRepliesByOrganization', 'savedReplies', ['orgId']);

  // Which agents have a socket, on which process. A row that is not renewed stops counting.
  await table(
    'connections',
    {
      agentId: column.ownedBy('agents'),
      processId: column.key,
      orgId: column.ownedBy('organizations'),
      until: column.integer,
    },
    (rows) => rows.addPrimaryKeyConstraint('connectionsByAgent', ['agentId', 'processId']),
  );
  await index('connectionsByOrganization', 'connections', ['orgId']);
}
