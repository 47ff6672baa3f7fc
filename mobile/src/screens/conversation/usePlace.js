import { useCallback, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { endLeft, endReached, selectLeftAt } from '../../redux/seen';
import { selectWantedIn, wantedMessageTaken } from '../../redux/wantedMessage';

/**
 * Where a chat was last told to go, as a new `place` each time: a wanted message (`isWanted`), the
 * first unread one, or with no `seq` its end. `readTo` is how far it had been read on coming into
 * sight, which stays marked once the rest is read.
 */
export function usePlace({ id, unreadCount, readSeq, lastSeq }) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const wanted = useSelector((state) => selectWantedIn(state, id));
  const isAtEnd = useSelector((state) => selectLeftAt(state, id) === undefined);
  const isUnread = unreadCount > 0;
  const unread = () => ({ place: { seq: readSeq + 1 }, readTo: readSeq });
  const [state, setState] = useState(() => ({
    isOnScreen,
    ...(isUnread ? unread() : { place: {}, readTo: Infinity }),
  }));

  if (wanted && wanted !== state.wanted)
    setState({ ...state, wanted, place: { seq: wanted.seq, isWanted: true } });
  else if (isOnScreen !== state.isOnScreen) {
    const isNews = isOnScreen && isUnread && isAtEnd;
    setState({ ...state, isOnScreen, ...(isNews && unread()) });
  }

  // Until the list says what is in sight, nothing unread counts as seen.
  const leaveEnd = useEffectEvent(() => {
    if (wanted) dispatch(wantedMessageTaken());
    if (isAtEnd) dispatch(endLeft({ conversationId: id, seq: isUnread ? readSeq : lastSeq }));
  });
  const reachEnd = useEffectEvent(() => isAtEnd || dispatch(endReached(id)));
  const { place, readTo } = state;
  useLayoutEffect(() => {
    if (place.seq !== undefined) leaveEnd();
    else reachEnd();
  }, [place]);
  useLayoutEffect(() => () => void dispatch(endReached(id)), [dispatch, id]);

  const toEnd = useCallback(() => setState((before) => ({ ...before, place: {} })), []);
  return { place, readTo, toEnd };
}
