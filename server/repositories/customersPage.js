import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';
import { idsOf } from '../db/fragments.js';
import { asPage, rowsOfPage, startOf } from './paging.js';
import { checkingEach, lookUp, matching } from './searching.js';

// The search text starts with the folded name, so this is the alphabetical order.
const BY_NAME = { by: { searchText: String, id: String }, order: 'asc' };

const read = compiledOnce((db, { orgId, terms, start, candidates, from, before }, limit) => {
  const paging = { ...BY_NAME, limit };
  const isOurs = sql`"orgId" = ${orgId}`;
  const conditions = [...matching(db, 'customers', terms), ...(candidates ? [isOurs] : [])];
  const places = checkingEach(db.selectFrom('customers').select('id'), conditions)
    .where(candidates ? sql`id in ${idsOf(db, candidates)}` : isOurs)
    .$if(from !== undefined, (query) => query.where('searchText', '>=', from))
    .$if(Boolean(before), (query) => query.where('searchText', '<', before));
  const rows = db
    .selectFrom('customers')
    .selectAll()
    .where('id', 'in', rowsOfPage(places, paging, start));
  return rowsOfPage(rows, paging);
});

async function rowsFor(scope, { q, limit }, start) {
  const { db, orgId, searchIndex } = scope;
  const { terms, candidates, isNobody } = await lookUp(scope, q);
  const among = (bounds) => read(db, { orgId, terms, start, ...bounds }, limit);
  if (isNobody) return [];
  if (terms.length === 0) return among({});
  // With any bound on the search text, SQLite takes the index that holds it.
  if (candidates) return among({ candidates, from: '' });

  // Those who share a common name can all be far down the alphabet, so the index says where to read.
  const first = await searchIndex.firstByName(db, orgId, terms, start[0] ?? '');
  const early = first.candidates
    ? await among({ candidates: first.candidates, before: first.restFrom ?? undefined })
    : [];
  if (early.length > limit || first.restFrom === null) return early;
  return early.concat(await among({ from: first.restFrom }));
}

/** A page of the customers who match what an agent typed, by name. */
export async function customersPage(scope, query) {
  const paging = { limit: query.limit, cursor: query.cursor, ...BY_NAME };
  return asPage(await rowsFor(scope, query, startOf(paging)), paging);
}
