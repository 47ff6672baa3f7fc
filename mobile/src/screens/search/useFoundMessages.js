import { useSelector } from 'react-redux';
import { messageReadings } from '../../../../rules/messageSearch.js';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { rowsOf } from '../../redux/cachedLists';
import { selectIsOffline } from '../../redux/connection';
import { useFoundMessagesInfiniteQuery } from '../../redux/endpoints/search';
import { selectOrganization } from '../../redux/session';

/** The messages that hold what is typed, in one chat or in all. `isSettled` once that is known. */
export function useFoundMessages(typed, conversationId) {
  const isOffline = useSelector(selectIsOffline);
  const q = useDebouncedValue(typed);
  const terms = messageReadings(q, useSelector(selectOrganization)?.country).flat();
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
