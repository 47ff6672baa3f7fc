import { expressionBuilder, sql } from 'kysely';
import { channelKinds } from '../../rules/channels.js';
import { shelves as everyShelf, sortOf } from '../../rules/conversations.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { idsOf, merged } from '../db/fragments.js';
import { isWaiting, needing } from './needs.js';
import { asPage, rowsOfPage, startOf } from './paging.js';
import { checkingEach, lookUp, matching } from './searching.js';

const SORTS = {
  latest: { column: 'lastMessageAt', order: 'desc' },
  waiting: { column: 'waitRank', order: 'asc' },
};

// A subquery keeps its order only if it has a limit.
const NO_LIMIT = 1_000_000;

function pagingOf(table, { sort, limit, cursor }) {
  const { column, order } = SORTS[sort];
  return { by: { [`${table}.${column}`]: Number, [`${table}.id`]: String }, order, limit, cursor };
}

/** Joins conversations to their customers, as every row of the Inbox needs. */
export const selectRows = (query) =>
  query
    .innerJoin('customers', 'customers.id', 'conversations.customerId')
    .selectAll('conversations')
    .select(['customers.name as customerName', 'customers.phoneE164 as customerPhone']);

/** A page of the conversations at `places`. Only as many are read as it takes to fill it. */
function rowsAt(db, places, shape, conditions = []) {
  const rows = db
    .selectFrom(places.as('place'))
    .innerJoin('conversations', 'conversations.id', 'place.id');
  return rowsOfPage(checkingEach(selectRows(rows), conditions), pagingOf('place', shape));
}

const eb = expressionBuilder();

const ofAssignee = ({ agentId }, { isUnassigned }) =>
  isUnassigned ? eb('assigneeId', 'is', null) : agentId && eb('assigneeId', '=', agentId);

/** Reads each shelf and channel straight off an index, and merges those runs. */
function mergedRuns(db, places, paging, start, shape) {
  const runs = shape.shelves.flatMap((shelf) =>
    (shape.channel ? [shape.channel] : channelKinds).map((kind) => {
      const run = places.where('shelf', '=', sql.lit(shelf)).where('channel', '=', sql.lit(kind));
      return rowsOfPage(run, paging, start);
    }),
  );
  const everyRun = db.selectFrom(merged(db, runs).as('place'));
  return rowsOfPage(everyRun.selectAll(), pagingOf('place', shape));
}

const downTheIndexes = compiledOnce((db, slots, shape) => {
  const { orgId, labelId, terms, start } = slots;
  const table = labelId ? 'labelled' : 'conversations';
  const paging = pagingOf(table, shape);
  const assignee = ofAssignee(slots, shape);
  const places = checkingEach(db.selectFrom(table), matching(db, table, terms))
    .select(Object.keys(paging.by))
    .where(labelId ? 'labelId' : 'orgId', '=', labelId ?? orgId)
    .$if(Boolean(assignee), (query) => query.where(assignee))
    .$if(Boolean(shape.needs), (query) => query.where(isWaiting()))
    // PostgreSQL does not see that `is null` leaves a run in order.
    .$if(shape.isUnassigned, (query) => query.orderBy('assigneeId', paging.order));

  const isNarrowed =
    shape.shelves.length < everyShelf.length || assignee || shape.channel || labelId;
  return rowsAt(
    db,
    isNarrowed || shape.sort === 'waiting'
      ? mergedRuns(db, places, paging, start, shape)
      : rowsOfPage(places, paging, start),
    shape,
    // The longest waits are the late ones, so a page that holds any other is the last.
    shape.needs === 'late' ? [needing(db, 'late')] : [],
  );
});

/** For the few chats of some customers, or those that need something: each is checked in turn. */
const ofFewChats = compiledOnce((db, slots, shape) => {
  const { orgId, labelId, terms, start, candidates, readerId } = slots;
  const paging = pagingOf('conversations', { sort: shape.sort, limit: NO_LIMIT });
  const places = db
    .selectFrom('conversations')
    .select(Object.keys(paging.by))
    .$if(Boolean(candidates), (query) => query.where('customerId', 'in', idsOf(db, candidates)))
    .$if(!candidates && shape.needs !== 'mention', (query) => query.where('orgId', '=', orgId))
    .$if(Boolean(shape.needs), (query) => query.where(needing(db, shape.needs, readerId)));
  const withLabel = () =>
    db
      .selectFrom('labelled')
      .select('labelled.id')
      .whereRef('labelled.id', '=', 'conversations.id')
      .where('labelId', '=', labelId);
  const conditions = [
    eb('conversations.orgId', '=', orgId),
    eb('shelf', 'in', shape.shelves),
    ofAssignee(slots, shape),
    shape.channel && eb('channel', '=', shape.channel),
    ...matching(db, 'conversations', terms),
    labelId && eb.exists(withLabel()),
  ];
  return rowsAt(db, rowsOfPage(places, paging, start), shape, conditions.filter(Boolean));
});

/** `assigneeId` null means unassigned, and undefined anyone. `labelId` must be the organization's. */
export async function inboxPage(scope, filters) {
  const { assigneeId, labelId, shelves = everyShelf, channel, needs, readerId, limit } = filters;
  const sort = sortOf(filters);
  const paging = pagingOf('place', { sort, limit, cursor: filters.cursor });
  const start = startOf(paging);
  const { terms, candidates, isNobody } = await lookUp(scope, filters.q);
  if (isNobody) return asPage([], paging);

  const agentId = assigneeId ?? undefined;
  const values = { orgId: scope.orgId, labelId, agentId, terms, candidates, start, readerId };
  const shape = { isUnassigned: assigneeId === null, shelves, channel, needs, sort, limit };
  const isFew = candidates || ['unread', 'notSent', 'mention'].includes(needs);
  return asPage(await (isFew ? ofFewChats : downTheIndexes)(scope.db, values, shape), paging);
}
