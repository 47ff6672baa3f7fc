import { sql } from 'kysely';
import { firstCompiledOnce } from '../compiledOnce.js';
import { contains } from '../fragments.js';
import { LONGEST, searchIndexOver, tooManyIn } from '../searchIndex.js';

// The cost keeps the planner from working the pieces out row by row.
const PIECES = `create or replace function search_pieces(org text, words text) returns text[]
    language sql immutable parallel safe cost 100000 as $$
      select array(
        select distinct right(org, 6) || substr(word, start, size)
        from replace(words, ' ', '') word,
          generate_series(1, length(word)) start, generate_series(1, ${LONGEST}) size)
    $$`;

const schemaOf = (table, { index }) => [
  PIECES,
  `create index "${index}" on ${table} using gin (search_pieces("orgId", "searchText"))
    with (gin_pending_list_limit = 128)`,
];

const NEXT_BY_NAME = 3000;
const A_PAGE = 20;

// The subquery hides the pieces from the planner, which would leave the index for a common one.
const having = (tokens) =>
  sql`search_pieces("orgId", "searchText") @> (select array[${sql.join(tokens)}])`;

const asTokens = (orgId, pieces) => pieces.map((piece) => orgId.slice(-6) + piece);

const upToTooMany = firstCompiledOnce((db, { orgId, tokens }, table) =>
  db
    .selectFrom(
      sql`(select id from ${sql.table(table)} where ${having(tokens)} limit ${tooManyIn(orgId)})`.as(
        'matches',
      ),
    )
    .select([
      sql`array_agg(id)::text`.as('candidates'),
      sql`count(*)`.as('count'),
      tooManyIn(orgId).as('tooMany'),
    ]),
);

// GIN keeps no order, so the first by name costs a look at them all. That is spared when the next
// names already fill a page.
const firstFrom = firstCompiledOnce((db, { orgId, pieces, tokens, after }) => {
  const hasAll = sql.join(
    pieces.map((piece) => contains(db, 'searchText', piece)),
    sql` and `,
  );
  return db.selectNoFrom(
    sql`case
      when exists (
        select from (
          select "searchText" from customers where "orgId" = ${orgId} and "searchText" >= ${after}
          order by "searchText" limit ${sql.lit(NEXT_BY_NAME)}) as next
        where ${hasAll} offset ${sql.lit(A_PAGE)})
      then ${after}
      else (select min("searchText") filter (where "searchText" >= ${after})
        from customers where ${having(tokens)})
      end`.as('restFrom'),
  );
});

export const postgresSearchIndex = searchIndexOver({
  schemaOf,
  refill: [PIECES, 'reindex index "searchIndex"'],
  upToTooMany: (db, orgId, pieces, table) =>
    upToTooMany(db, { orgId, tokens: asTokens(orgId, pieces) }, table),
  firstByName: (db, orgId, pieces, after) =>
    firstFrom(db, { orgId, pieces, tokens: asTokens(orgId, pieces), after }),
});
