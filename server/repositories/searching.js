import { sql } from 'kysely';
import { searchTerms } from '../../rules/search.js';

const containing = (term) => `%${term.replace(/[!%_]/g, '!$&')}%`;

/** Narrows a query that includes `customers` to those that match what an agent typed. */
export const whereCustomerMatches = (query, typed) =>
  searchTerms(typed ?? '').reduce(
    (narrowed, term) =>
      narrowed.where(sql`${sql.ref('customers.searchText')} like ${containing(term)} escape '!'`),
    query,
  );
