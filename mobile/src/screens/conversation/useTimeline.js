import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useLazyMessagePageQuery, useMessagePageQuery } from '../../redux/endpoints/messages';
import { selectMessages } from '../../redux/messages';
import { selectQueue } from '../../redux/sendQueue';

/** A queued message in the shape of a stored one, with the queue's entry as `queued`. */
const asMessage = weakMapMemoize((entry) => ({
  kind: 'message',
  attachments: entry.attachments,
  ...entry.body,
  clientId: entry.clientId,
  conversationId: entry.conversationId,
  createdAt: entry.createdAt,
  direction: 'out',
  state: entry.problem ? 'failed' : 'sending',
  sentBy: entry.agentId,
  queued: entry,
}));

/** A conversation's messages with the queued ones last. Fetches the newest page and any gap. */
export function useTimeline(conversationId) {
  const stored = useSelector((state) => selectMessages(state, conversationId));
  const queued = useSelector(
    (state) => selectQueue(state).filter((entry) => entry.conversationId === conversationId),
    shallowEqual,
  );
  // What the device holds is shown first, and checked with the server afterwards.
  const skip = !useHasPainted() && stored.length > 0;
  const newest = useMessagePageQuery({ conversationId }, { skip });
  const [loadPage, older] = useLazyMessagePageQuery();

  const gapBefore = stored.findLast(
    (message, at) => at > 0 && stored[at - 1].seq !== message.seq - 1,
  )?.seq;
  useEffect(() => {
    if (gapBefore) loadPage({ conversationId, before: gapBefore });
  }, [conversationId, gapBefore, loadPage]);

  function loadOlder() {
    const before = gapBefore ?? stored[0]?.seq;
    if (before > 1 && !skip && !older.isFetching && !newest.isFetching)
      loadPage({ conversationId, before });
  }

  return {
    messages: useMemo(
      () => [...stored, ...queued.map((entry) => asMessage(entry))],
      [stored, queued],
    ),
    isLoading: newest.isLoading && stored.length === 0,
    error: newest.error ?? older.error,
    retry: newest.error ? newest.refetch : loadOlder,
    loadOlder,
  };
}
