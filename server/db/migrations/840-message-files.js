const BATCH = 500;

async function linkStoredFiles(db) {
  for (let after = ''; ;) {
    const messages = await db
      .selectFrom('messages')
      .select(['id', 'orgId', 'conversationId', 'seq', 'attachments'])
      .where('attachments', 'is not', null)
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    if (messages.length === 0) return;

    const links = messages.flatMap(({ id: messageId, attachments, ...place }) =>
      JSON.parse(attachments).map(({ id }) => ({ ...place, messageId, mediaId: id })),
    );
    if (links.length > 0) await db.insertInto('messageFiles').values(links).execute();
    after = messages.at(-1).id;
  }
}

export async function up({ db, table, index, column }) {
  const orgId = column.ownedBy('organizations');

  // A file that is still being copied has no row in `media` yet, so `mediaId` refers to nothing.
  await table(
    'messageFiles',
    {
      messageId: column.ownedBy('messages'),
      mediaId: column.key,
      orgId,
      conversationId: column.key,
      seq: column.integer,
    },
    (links) => links.addPrimaryKeyConstraint('messageFilesByMessage', ['messageId', 'mediaId']),
  );
  await linkStoredFiles(db);
  await index('messageFilesByMedia', 'messageFiles', ['mediaId']);
  await index('messageFilesBySeq', 'messageFiles', ['conversationId', 'seq']);

  await table(
    'savedReplyFiles',
    {
      savedReplyId: column.ownedBy('savedReplies'),
      position: column.integer,
      mediaId: column.key,
      orgId,
    },
    (links) =>
      links.addPrimaryKeyConstraint('savedReplyFilesInOrder', ['savedReplyId', 'position']),
  );
  await index('savedReplyFilesByMedia', 'savedReplyFiles', ['mediaId']);
}
