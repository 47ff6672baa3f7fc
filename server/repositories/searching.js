import { sql } from 'kysely';
import { searchTerms } from '../../rules/search.js';
import { holdsTerm } from '../db/fragments.js';

/**
 * The `terms` in what an agent typed. When few customers can match, they are the `candidates`;
 * otherwise a list is read down its own index, which holds the search text.
 */
export async function lookUp(scope, typed = '') {
  const { db, orgId, searchIndex } = scope;
  const terms = searchTerms(typed, await scope.organization.countryFor(typed));
  const few = terms.length > 0 ? await searchIndex.few(db, orgId, terms) : null;
  return { terms, candidates: few?.candidates, isNobody: few?.count === 0 };
}

export const matching = (db, table, terms) =>
  terms.map((term) => holdsTerm(db, `${table}.searchText`, term));

/**
 * Checks conditions on each row as it is read. Neither planner looks inside `coalesce`, so neither
 * leaves the index that gives the order.
 */
export const checkingEach = (query, conditions) =>
  conditions.length === 0
    ? query
    : query.where(sql`coalesce(${sql.join(conditions, sql` and `)}, false)`);
