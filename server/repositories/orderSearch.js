import { expressionBuilder, sql } from 'kysely';
import { orderNumberIn } from '../../rules/orders.js';
import { searchTerms } from '../../rules/search.js';
import { idsOf } from '../db/fragments.js';
import { matching } from './searching.js';

const eb = expressionBuilder();

/** The ids of all orders that can match, where the search indexes leave few. */
async function fewOrders({ db, orgId, searchIndex }, terms) {
  const customers = await searchIndex.few(db, orgId, terms);
  const recipients = customers && (await searchIndex.ofOrders.few(db, orgId, terms));
  if (!recipients) return null;
  return sql`select * from ${idsOf(db, recipients.candidates, 'orders')} as recipients
    union all select id from orders where "customerId" in ${idsOf(db, customers.candidates)}`;
}

/**
 * The condition on an order for what an agent typed: its number, or the name or phone of its
 * recipient or its customer.
 */
export async function orderSearch(scope, q, country) {
  const { db, orgId } = scope;
  const { number = 0, isOnlyNumber } = orderNumberIn(q);
  const numbered = sql`select id from orders where "orgId" = ${orgId} and "number" = ${number}`;
  if (isOnlyNumber) return eb('orders.id', '=', sql`(${numbered})`);

  const terms = searchTerms(q, country);
  const customerMatches = db
    .selectFrom('customers as buyers')
    .select(eb.and(matching(db, 'buyers', terms)).as('matches'))
    .whereRef('buyers.id', '=', 'orders.customerId');
  const matches = sql`coalesce(orders."number" = ${number}
    or ${eb.and(matching(db, 'orders', terms))} or ${customerMatches}, false)`;
  const few = terms.length > 0 && (await fewOrders(scope, terms));
  return few ? sql`orders.id in (${few} union all ${numbered}) and ${matches}` : matches;
}
