import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { dayIn, dayNumber, dayText } from '../../../../rules/days.js';
import { matchesSearch, searchTerms } from '../../../../rules/search.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { narrowedList } from '../../redux/cachedLists';
import { useOrdersInfiniteQuery, useOrderSumsQuery } from '../../redux/endpoints/orders';
import { selectOrganization } from '../../redux/session';

/** The days that `chosen` stands for: `today`, `yesterday`, or its own `from` and `to`. */
function daysOf({ day, from, to }, now, timezone) {
  if (!day) return { from, to };
  const today = dayIn(now, timezone);
  const one = day === 'today' ? today : dayText(dayNumber(today) - 1);
  return { from: one, to: one };
}

function fits(order, { status, source, dispatched, from, to }, timezone) {
  const day = (from || to) && dayIn(order.createdAt, timezone);
  return (
    order.status === (status ?? order.status) &&
    order.source === (source ?? order.source) &&
    (dispatched === undefined || dispatched === Boolean(order.dispatchedAt)) &&
    !(day < from || day > to)
  );
}

const isFound = (order, q, country) =>
  String(order.number) === q.replace('#', '') ||
  [order.customer, order.recipient].some(
    (one) => one && matchesSearch(one, searchTerms(q, country), country),
  );

/** The Orders tab's search and `chosen` chips, the `filters` that they make, and the `list`. */
export function useOrderList() {
  const { timezone, country } = useSelector(selectOrganization) ?? {};
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState({});
  const q = useDebouncedValue(search.trim()) || undefined;
  const filters = {
    q,
    status: chosen.status,
    source: chosen.source,
    dispatched: chosen.mark && chosen.mark === 'dispatched',
    ...daysOf(chosen, useNow(), timezone),
  };
  // What is cancelled is not waiting to go.
  if (chosen.mark === 'toDispatch') filters.status ??= 'active';

  // The whole list stays current behind a filter, for when the network goes, and so must its sums.
  useOrderSumsQuery({});
  const narrowed = useOrdersInfiniteQuery(filters);
  const list = narrowedList(
    narrowed,
    useOrdersInfiniteQuery({}),
    (order) =>
      Boolean(narrowed.currentData) ||
      (fits(order, filters, timezone) && (!q || isFound(order, q, country))),
  );

  return {
    list,
    filters,
    isFiltered: Object.values(filters).some((value) => value !== undefined),
    search,
    setSearch,
    chosen,
    choose: useCallback((changes) => setChosen((before) => ({ ...before, ...changes })), []),
  };
}
