import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { inboxRows } from '../../../../rules/inboxRows.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { selectIsOffline } from '../../redux/connection';
import { selectConversationsById } from '../../redux/conversations';
import { useInboxInfiniteQuery } from '../../redux/endpoints/conversations';
import { selectNoticedIds } from '../../redux/endpoints/forYou';
import { useLabelsQuery } from '../../redux/endpoints/labels';
import { filtersChanged } from '../../redux/inboxFilters';
import { selectMe, selectOrganization } from '../../redux/session';

const SCREENFUL = 15;

function useDropDeletedLabel(labelId) {
  const dispatch = useDispatch();
  const isDeleted = useLabelsQuery().data?.every(({ id }) => id !== labelId);
  useEffect(() => {
    if (labelId && isDeleted) dispatch(filtersChanged({ labelId: undefined }));
  }, [dispatch, labelId, isDeleted]);
}

/** The rows that match, from all that the device holds, as far down as the pages have reached. */
export function useInbox(filters, search) {
  const me = useSelector(selectMe);
  const country = useSelector(selectOrganization)?.country;
  const byId = useSelector(selectConversationsById);
  const isOffline = useSelector(selectIsOffline);
  const mentionedIn = useSelector(
    (state) => (filters.needs === 'mention' ? selectNoticedIds(state, ['mention']) : undefined),
    shallowEqual,
  );
  const settled = useDebouncedValue(search);
  const query = useInboxInfiniteQuery({ ...filters, q: settled });
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const isCut = hasNextPage && !isOffline && settled === search;
  const lastRow = isCut ? query.currentData?.pages.at(-1).lastRow : undefined;
  useDropDeletedLabel(filters.labelId);

  const found = search && settled === search ? query.currentData : undefined;
  const rows = useMemo(() => {
    const foundIds = new Set(found?.pages.flatMap(({ ids }) => ids));
    const wanted = { ...filters, q: search, country, mentionedIn, foundIds };
    return me ? inboxRows(Object.values(byId), wanted, me, lastRow) : [];
  }, [byId, filters, search, country, found, mentionedIn, me, lastRow]);

  // Rows that leave the filter can leave too few to scroll for more.
  const needsMore = isCut && rows.length < SCREENFUL && !isFetching && !error;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, lastRow]);

  return { rows, query, isOffline };
}
