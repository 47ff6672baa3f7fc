import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isInView } from '../../../../rules/conversations.js';
import { matchesSearch, searchTerms } from '../../../../rules/search.js';
import { useSettled } from '../../hooks/useSettled';
import { selectConversationsById } from '../../redux/conversations';
import { useInboxInfiniteQuery } from '../../redux/endpoints/conversations';
import { selectMe } from '../../redux/session';

const orderOf = (row) => row.lastMessageAt + row.id;

/** The rows that match, from all that the device holds, as far down as the pages have reached. */
export function useInbox(view, search) {
  const me = useSelector(selectMe);
  const byId = useSelector(selectConversationsById);
  const query = useInboxInfiniteQuery({ view, q: useSettled(search.trim()) });
  const reaches = query.hasNextPage ? query.currentData?.pages.at(-1).reaches : null;

  const rows = useMemo(() => {
    const terms = searchTerms(search);
    return Object.values(byId)
      .filter((row) => me && isInView(row, view, me) && row.lastMessageAt >= (reaches ?? ''))
      .filter((row) => terms.length === 0 || matchesSearch(row.customer, terms))
      .sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
  }, [byId, me, view, search, reaches]);

  return { rows, query };
}
