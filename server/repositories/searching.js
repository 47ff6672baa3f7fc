import { sql } from 'kysely';
import { searchTerms } from '../../rules/search.js';
import { pageOf, rowsOfPage, startOf } from './paging.js';

// With more candidates than this, reading down the list's index fills a page sooner than sorting.
const MOST_CANDIDATES = { customers: 800, conversations: 250 };

const containing = (term) => `%${term.replace(/[!%_]/g, '!$&')}%`;

/**
 * A page of `rows` whose customer matches what an agent typed. The ids are found first, from an
 * index of `table` that holds `searchText` and whatever `narrow` filters by, so that a row which
 * does not match is never read.
 */
export async function searchPage(
  { db, orgId, searchIndex },
  { table, rows, narrow = (ids) => ids },
  typed,
  paging,
) {
  const terms = searchTerms(typed);
  const candidates =
    terms.length > 0 && (await searchIndex.candidates(db, orgId, terms, MOST_CANDIDATES[table]));
  const ids = terms.reduce(
    (query, term) => query.where(sql`${sql.ref('searchText')} like ${containing(term)} escape '!'`),
    narrow(db.selectFrom(table).select('id').where('orgId', '=', orgId)).$if(
      Boolean(candidates),
      (query) => query.where(table === 'customers' ? 'id' : 'customerId', 'in', candidates),
    ),
  );
  const found = rows.where(`${table}.id`, 'in', rowsOfPage(ids, paging, startOf(paging)));
  return pageOf(found, { ...paging, cursor: undefined });
}
