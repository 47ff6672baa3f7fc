import { assigneeShown, shelfOf, shelvesFor, sortOf, waitRankOf } from './conversations.js';
import { holdsTerm, searchableText, searchTerms } from './search.js';

/** Works `compute` out once per row, since thousands are gone through on every event. */
function oncePerRow(compute) {
  const known = new WeakMap();
  return (row, given) => known.get(row) ?? known.set(row, compute(row, given)).get(row);
}

const textOf = oncePerRow(({ customer }, country) => searchableText(customer, country));
const timeOf = oncePerRow(({ lastMessageAt }) => Date.parse(lastMessageAt));
const rankOf = oncePerRow((row) =>
  waitRankOf(row.waitingSince && Date.parse(row.waitingSince), timeOf(row)),
);

const byId = (a, b) => (a.id > b.id) - (a.id < b.id);
const ORDERS = {
  latest: (a, b) => timeOf(b) - timeOf(a) || byId(b, a),
  waiting: (a, b) => rankOf(a) - rankOf(b) || byId(a, b),
};

const NEEDS = {
  waiting: (row) => Boolean(row.waitingSince),
  late: (row) => Boolean(row.late),
  unread: (row) => row.unreadCount > 0,
  notSent: (row) => row.notSentCount > 0,
  mention: (row, { mentionedIn = [] }) => mentionedIn.includes(row.id),
};

/**
 * What the server would list for `filters`, from the rows at hand, as far down as `lastRow`. A row
 * does not say whom it mentions, so `filters.mentionedIn` gives those chats' ids. Nor does it have
 * the former names of a merged customer, so `filters.foundIds` gives those that the server found.
 */
export function inboxRows(rows, filters, me, lastRow) {
  const { channel, labelId, needs, q, status } = filters;
  const assigneeId = assigneeShown(filters, me);
  const shelves = shelvesFor(status);
  const terms = searchTerms(q, filters.country);
  const order = ORDERS[sortOf(filters)];

  const isShown = (row) =>
    (!lastRow || order(row, lastRow) <= 0) &&
    shelves.includes(shelfOf(row)) &&
    (assigneeId === undefined || row.assigneeId === assigneeId) &&
    (!needs || NEEDS[needs](row, filters)) &&
    (!channel || row.channel === channel) &&
    (!labelId || row.labelIds.includes(labelId)) &&
    (terms.every((term) => holdsTerm(textOf(row, filters.country), term)) ||
      filters.foundIds?.has(row.id));
  return rows.filter(isShown).sort(order);
}
