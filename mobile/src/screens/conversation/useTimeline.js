import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useHasPainted } from '../../hooks/useHasPainted';
import { selectIsOffline } from '../../redux/connection';
import {
  MESSAGES_A_PAGE,
  useLazyMessagePageQuery,
  useMessagePageQuery,
} from '../../redux/endpoints/messages';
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

/** A discarded reply keeps its `seq`, as a line of history. */
const asDiscarded = weakMapMemoize((message) => ({
  ...message,
  kind: 'activity',
  text: '',
  attachments: [],
  content: { type: 'discarded' },
}));

const asShown = (message) => (message.discardedAt ? asDiscarded(message) : message);

/** The messages around the one at an index, as far each way as none is missing. */
function stretchAround(stored, index) {
  const follows = (at) => stored[at] && stored[at - 1]?.seq === stored[at].seq - 1;
  let [from, to] = [index, index + 1];
  while (follows(from)) from -= 1;
  while (follows(to)) to += 1;
  return stored.slice(from, to).map(asShown);
}

/** The pages beyond one end of what is shown. `from` is that end, or null if it is the chat's. */
function useMore(conversationId, side, from, isPaused) {
  const [loadPage, { isFetching, error, originalArgs }] = useLazyMessagePageQuery();
  const exists = from !== null;

  /** Tells whether a page is on its way. */
  function load() {
    if (!exists || isPaused) return false;
    if (!isFetching) loadPage({ conversationId, [side]: from });
    return true;
  }

  const isOurs = exists && originalArgs?.[side] === from;
  return { exists, isFetching, error: isOurs ? error : undefined, load };
}

/**
 * One unbroken stretch of a conversation: around the message at `place`, or else its newest, with
 * the queued ones last. What lies between two stretches is fetched only by scrolling into it.
 */
export function useTimeline({ id: conversationId, firstSeq = 1, lastSeq }, place) {
  const stored = useSelector((state) => selectMessages(state, conversationId));
  const queued = useSelector(
    (state) => selectQueue(state).filter((entry) => entry.conversationId === conversationId),
    shallowEqual,
  );
  const isOffline = useSelector(selectIsOffline);
  const hasPlace = place.seq !== undefined;
  const index = hasPlace ? stored.findIndex(({ seq }) => seq === place.seq) : -1;
  const isMissing = hasPlace && index < 0;

  // What the device holds is shown first, and checked with the server afterwards.
  const [mayWait] = useState(stored.length > 0 && !isMissing);
  const skip = !useHasPainted() && mayWait;
  const newest = useMessagePageQuery({ conversationId }, { skip });
  const isNeeded = isMissing && (place.seq <= lastSeq - MESSAGES_A_PAGE || newest.isSuccess);
  const around = useMessagePageQuery({ conversationId, around: place.seq }, { skip: !isNeeded });
  const isOnItsWay = isMissing && !isOffline && (isNeeded ? around : newest).isFetching;

  // A stretch that has reached the end stays the newest, though the row hears of a message first.
  const [joined, setJoined] = useState(null);
  const isWindow = index >= 0 && joined !== place;
  const at = isWindow ? index : stored.length - 1;
  const stretch = useMemo(() => stretchAround(stored, at), [stored, at]);
  const [first, last] = [stretch[0]?.seq, stretch.at(-1)?.seq];
  const hasNewer = isWindow && last < Math.max(lastSeq, stored.at(-1).seq);
  if (isWindow && !hasNewer) setJoined(place);

  const isPaused = skip || newest.isFetching;
  const older = useMore(conversationId, 'before', first > firstSeq ? first : null, isPaused);
  const newer = useMore(conversationId, 'after', hasNewer ? last : null, isPaused);
  const failed = [newest, around].find(({ error }) => error);
  const failedMore = [older, newer].find(({ error }) => error);

  return {
    messages: useMemo(
      () => (hasNewer ? stretch : [...stretch, ...queued.map((entry) => asMessage(entry))]),
      [stretch, queued, hasNewer],
    ),
    stored,
    lacksEarlier: isOffline && (stored.length === 0 ? lastSeq > 0 : older.exists),
    lastQueued: queued.at(-1),
    isLoading: isOnItsWay || (newest.isLoading && stored.length === 0),
    error: (failed ?? failedMore)?.error,
    retry: failed?.refetch ?? failedMore?.load,
    older,
    newer,
  };
}
