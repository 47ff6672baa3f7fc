export default function joinedChats(scope) {
  const { db, orgId } = scope;
  const messagesOf = ({ id }) => db.selectFrom('messages').where('conversationId', '=', id);
  const rowsOf = (table, { id }) => db.updateTable(table).where('conversationId', '=', id);

  /** An id of the sender's need only be unique within a chat. */
  const dropClashing = (column, stray, lasting) =>
    rowsOf('messages', stray)
      .set({ [column]: null })
      .where(column, 'in', messagesOf(lasting).select(column))
      .execute();

  async function moveMessages(stray, lasting) {
    const shifted = (eb, column = 'seq') => eb(column, '+', lasting.lastSeq);
    const moved = (eb) => ({ conversationId: lasting.id, seq: shifted(eb) });
    for (const column of ['clientId', 'externalId']) await dropClashing(column, stray, lasting);
    // The word index knows a message's chat.
    await db
      .insertInto('messagesToIndex')
      .columns(['id', 'orgId'])
      .expression(messagesOf(stray).select(['id', 'orgId']))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await rowsOf('messages', stray)
      .set((eb) => ({
        ...moved(eb),
        answersSeq: shifted(eb, 'answersSeq'),
        version: eb('version', '+', 1),
      }))
      .execute();
    for (const table of ['messageFiles', 'notices'])
      await rowsOf(table, stray).set(moved).execute();
  }

  async function moveDeliveries(stray, lasting) {
    const { last } = await db
      .selectFrom('deliveries')
      .select(({ fn }) => fn.max('position').as('last'))
      .where('conversationId', '=', lasting.id)
      .executeTakeFirst();
    await rowsOf('deliveries', stray)
      .set((eb) => ({ conversationId: lasting.id, position: eb('position', '+', last ?? 0) }))
      .execute();
  }

  /** The next recount of `lasting` then takes out of the reports what both had put in. */
  async function moveFigures(stray, lasting) {
    const counted = await db
      .selectFrom('chatFigures')
      .select('entries')
      .where('id', 'in', [stray.id, lasting.id])
      .execute();
    const entries = JSON.stringify(counted.flatMap((chat) => JSON.parse(chat.entries)));
    const { id, channel } = lasting;
    await scope.figures.saveChats([{ id, channel, startedAt: null, firstAgentId: null, entries }]);
  }

  return {
    /** Puts all that `stray` holds after what `lasting` holds, and deletes it. */
    async join(stray, lasting) {
      await moveMessages(stray, lasting);
      await moveDeliveries(stray, lasting);
      await moveFigures(stray, lasting);
      for (const table of ['identities', 'lookups'])
        await rowsOf(table, stray).set({ conversationId: lasting.id }).execute();
      await rowsOf('orders', stray)
        .set({ conversationId: lasting.id })
        .where('orgId', '=', orgId)
        .where('customerId', '=', stray.customerId)
        .execute();
      // So that a deletion or an erasure still finds what was said under the old id.
      await db
        .updateTable('events')
        .set({ subjectId: lasting.id })
        .where('subjectId', '=', stray.id)
        .execute();
      await scope.inboxCounts.forget(stray);
      await scope.labelled.follow(stray, { ...stray, labelIds: null });
      await db
        .deleteFrom('conversations')
        .where('orgId', '=', orgId)
        .where('id', '=', stray.id)
        .execute();
    },
  };
}
