import { sql } from 'kysely';
import { holdsTerms, searchedText } from '../../../rules/messageSearch.js';
import { compiledOnce, firstCompiledOnce } from '../../db/compiledOnce.js';
import { messageIndexOf } from '../../db/messageIndex.js';
import { asPage, startOf } from '../paging.js';
import { fromJson } from '../rows.js';
import { checkingEach } from '../searching.js';

const BY_PLACE = { place: Number };
const MAX_ROUNDS = 20;

const textOf = ({ text, attachments }) => searchedText(text, fromJson(attachments));

const firstWaiting = firstCompiledOnce((db, { orgId }) =>
  db.selectFrom('messagesToIndex').select('id').where('orgId', '=', orgId).limit(1),
);

const withTheirChats = compiledOnce((db, { orgId, ids }) =>
  checkingEach(
    db
      .selectFrom('messages')
      .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
      .innerJoin('customers', 'customers.id', 'conversations.customerId')
      .selectAll('messages')
      .select(['conversations.channel', 'customerId', 'customers.name as customerName'])
      .where('messages.id', 'in', ids),
    [sql`messages."orgId" = ${orgId}`],
  ),
);

export default function messageSearch(scope) {
  const { db, orgId } = scope;
  const index = messageIndexOf(db);

  async function candidatesFor({ readings, ...wanted }) {
    const byId = new Map();
    for (const terms of readings)
      for (const one of await index.find(orgId, { ...wanted, terms })) byId.set(one.id, one);
    return [...byId.values()].sort((a, b) => b.place - a.place).slice(0, wanted.limit);
  }

  async function confirmed(candidates, { readings, conversationId }) {
    if (candidates.length === 0) return [];
    const rows = await withTheirChats(db, { orgId, ids: candidates.map(({ id }) => id) });
    const byId = new Map(rows.map((row) => [row.id, row]));
    return candidates.flatMap(({ id, place }) => {
      const row = byId.get(id);
      const isShown = row && !row.discardedAt;
      const isInChat = isShown && (!conversationId || row.conversationId === conversationId);
      const isFound = isInChat && readings.some((terms) => holdsTerms(textOf(row), terms));
      return isFound ? [Object.assign(row, { place })] : [];
    });
  }

  return {
    isBehind: async () => Boolean(await firstWaiting(db, { orgId })),

    /** Indexes the newest `limit` of the messages that wait for it, and gives their number. */
    async catchUp(limit) {
      const waiting = db
        .selectFrom('messagesToIndex')
        .select('id')
        .where('orgId', '=', orgId)
        .orderBy('id', 'desc')
        .limit(limit);
      const ids = (await waiting.execute()).map(({ id }) => id);
      if (ids.length === 0) return 0;
      const stored = db.selectFrom('messages').select('id').where('id', 'in', ids);
      const messages = await index.holding(
        orgId,
        stored.select(['conversationId', 'kind', 'createdAt', 'text', 'attachments']).orderBy('id'),
      );
      const written = messages
        .map((message) => ({ ...message, text: textOf(message) }))
        .filter(({ kind, text }) => kind !== 'activity' && text);
      await index.add(orgId, written);

      const done = new Set(messages.map(({ id }) => id));
      // One that was left out waits on, unless it is gone.
      const left = done.size < ids.length ? await stored.execute() : [];
      const waitsOn = new Set(left.map(({ id }) => id).filter((id) => !done.has(id)));
      const finished = ids.filter((id) => !waitsOn.has(id));
      if (finished.length > 0)
        await db.deleteFrom('messagesToIndex').where('id', 'in', finished).execute();
      return finished.length;
    },

    /** Newest first. Among many false candidates a page can be short and still have a next. */
    async page({ limit, cursor, ...wanted }) {
      let [before = Number.MAX_SAFE_INTEGER] = startOf({ by: BY_PLACE, cursor });
      const rows = [];
      for (let round = 0; round < MAX_ROUNDS; round += 1) {
        const candidates = await candidatesFor({ ...wanted, before, limit: limit + 1 });
        rows.push(...(await confirmed(candidates, wanted)));
        if (rows.length > limit || candidates.length <= limit)
          return asPage(rows, { by: BY_PLACE, limit });
        before = candidates.at(-1).place;
      }
      const { nextCursor } = asPage([{ place: before }, {}], { by: BY_PLACE, limit: 1 });
      return { items: rows, nextCursor };
    },

    view: (row) => ({
      ...scope.messages.view(row),
      channel: row.channel,
      customer: { id: row.customerId, name: row.customerName },
    }),
  };
}
