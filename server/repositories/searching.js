import { sql } from 'kysely';
import { searchTerms } from '../../rules/search.js';

// With more candidates than this, reading a list in order fills a page sooner than sorting them.
const MOST_CANDIDATES = 800;

const containing = (term) => `%${term.replace(/[!%_]/g, '!$&')}%`;

/** Narrows a query that includes `customers` to those that match what an agent typed. */
export async function whereCustomerMatches({ db, orgId, searchIndex }, query, typed) {
  const terms = searchTerms(typed ?? '');
  if (terms.length === 0) return query;

  const candidates = await searchIndex.candidates(db, orgId, terms, MOST_CANDIDATES);
  return terms.reduce(
    (narrowed, term) =>
      narrowed.where(sql`${sql.ref('customers.searchText')} like ${containing(term)} escape '!'`),
    candidates ? query.where('customers.id', 'in', candidates) : query,
  );
}
