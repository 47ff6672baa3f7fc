import { sql } from 'kysely';
import { channelKinds } from '../../rules/channels.js';
import { shelves as everyShelf } from '../../rules/conversations.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { asPage, pageOf, rowsOfPage, startOf } from './paging.js';
import { searchPage } from './searching.js';

const SORTS = {
  latest: { column: 'lastMessageAt', order: 'desc' },
  waiting: { column: 'waitRank', order: 'asc' },
};

function pagingOf(table, { sort = 'latest', limit, cursor }) {
  const { column, order } = SORTS[sort];
  return { by: { [`${table}.${column}`]: Number, [`${table}.id`]: String }, order, limit, cursor };
}

const whereAssignee = (query, assigneeId) =>
  assigneeId === undefined ? query : query.where('assigneeId', assigneeId ? '=' : 'is', assigneeId);

/** Joins conversations to their customers, as every row of the Inbox needs. */
export const selectRows = (query) =>
  query
    .innerJoin('customers', 'customers.id', 'conversations.customerId')
    .selectAll('conversations')
    .select(['customers.name as customerName', 'customers.phoneE164 as customerPhone']);

/** Reads a page's worth of each shelf and channel straight off an index, and merges those runs. */
const mergedRuns = compiledOnce((db, { orgId, labelId, agentId, afterValue, afterId }, shape) => {
  const { isUnassigned, shelves, channel } = shape;
  const table = labelId ? 'labelled' : 'conversations';
  const paging = pagingOf(table, shape);
  const places = whereAssignee(db.selectFrom(table), isUnassigned ? null : agentId)
    .select(Object.keys(paging.by))
    .where(labelId ? 'labelId' : 'orgId', '=', labelId ?? orgId);

  const runs = shelves.flatMap((shelf) =>
    (channel ? [channel] : channelKinds).map((kind) => {
      const run = places.where('shelf', '=', shelf).where('channel', '=', kind);
      return sql`select * from ${rowsOfPage(run, paging, afterId && [afterValue, afterId])} as run`;
    }),
  );
  const merged = pagingOf('place', shape);
  const everyRun = db.selectFrom(sql`(${sql.join(runs, sql` union all `)})`.as('place'));
  const rows = db
    .selectFrom(rowsOfPage(everyRun.selectAll(), merged).as('place'))
    .innerJoin('conversations', 'conversations.id', 'place.id');
  return rowsOfPage(selectRows(rows), merged);
});

async function mergedPage({ db, orgId }, filters) {
  const { assigneeId, labelId, shelves, channel, sort, limit } = filters;
  const paging = pagingOf('place', filters);
  const [afterValue, afterId] = startOf(paging);
  const values = { orgId, labelId, agentId: assigneeId ?? undefined, afterValue, afterId };
  const shape = { isUnassigned: assigneeId === null, shelves, channel, sort, limit };
  return asPage(await mergedRuns(db, values, shape), paging);
}

// Filtering on an expression keeps the planner on the one index that a search can read in order.
const unindexed = (column) => sql`coalesce(${sql.ref(column)}, '')`;

function searchedPage(scope, filters) {
  const { db } = scope;
  const { assigneeId, shelves, channel, labelId, q } = filters;
  const hasLabel = db
    .selectFrom('labelled')
    .select('labelled.id')
    .whereRef('labelled.id', '=', 'conversations.id')
    .where('labelId', '=', labelId);
  const narrow = (ids) =>
    ids
      .$if(assigneeId !== undefined, (all) =>
        all.where(unindexed('assigneeId'), '=', assigneeId ?? ''),
      )
      .$if(shelves.length < everyShelf.length, (all) =>
        all.where(unindexed('shelf'), 'in', shelves),
      )
      .$if(Boolean(channel), (all) => all.where('channel', '=', channel))
      .$if(Boolean(labelId), (all) => all.where((eb) => eb.exists(hasLabel)));

  const rows = selectRows(db.selectFrom('conversations'));
  return searchPage(
    scope,
    { table: 'conversations', rows, narrow },
    q,
    pagingOf('conversations', filters),
  );
}

function wholePage({ db, orgId }, filters) {
  const rows = selectRows(db.selectFrom('conversations')).where('conversations.orgId', '=', orgId);
  return pageOf(rows, pagingOf('conversations', filters));
}

/** `assigneeId` null means unassigned, and undefined anyone. `labelId` must be the organization's. */
export function inboxPage(scope, { shelves = everyShelf, ...rest }) {
  const { assigneeId, channel, labelId, sort, q } = rest;
  const filters = { ...rest, shelves };
  if (q?.trim()) return searchedPage(scope, filters);
  const isNarrowed =
    shelves.length < everyShelf.length || assigneeId !== undefined || channel || labelId;
  return (isNarrowed || sort === 'waiting' ? mergedPage : wholePage)(scope, filters);
}
