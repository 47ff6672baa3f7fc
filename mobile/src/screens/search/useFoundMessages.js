import { useSelector } from 'react-redux';
import { messageTerms } from '../../../../rules/messageSearch.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { rowsOf } from '../../redux/cachedLists';
import { selectIsOffline } from '../../redux/connection';
import { useFoundMessagesInfiniteQuery } from '../../redux/endpoints/search';

/** The messages that hold what is typed, in one chat or in all. `isSettled` once that is known. */
export function useFoundMessages(typed, conversationId) {
  const isOffline = useSelector(selectIsOffline);
  const q = useDebouncedValue(typed);
  const terms = messageTerms(q);
  const isAsked = typed !== '' && terms.length > 0;
  const skip = !isAsked || isOffline;
  const query = useFoundMessagesInfiniteQuery({ q, conversationId, limit: 20 }, { skip });
  return {
    query,
    terms,
    messages: skip ? [] : rowsOf(query.currentData),
    isOffline: isAsked && isOffline,
    isSettled: q === typed && (skip || !query.isFetching),
  };
}
