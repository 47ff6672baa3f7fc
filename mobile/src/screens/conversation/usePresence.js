import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TYPING_MS } from '../../../../rules/presence.js';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { selectIsLive } from '../../redux/connection';
import { conversationHidden, conversationShown, reportPresence } from '../../redux/presence';

/** Tells the rest of the app, and the team, that this chat is on screen. */
export function useViewing(conversationId) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const isLive = useSelector(selectIsLive);

  useEffect(() => {
    if (!isOnScreen) return undefined;
    dispatch(conversationShown(conversationId));
    return () => {
      dispatch(conversationHidden(conversationId));
      dispatch(reportPresence());
    };
  }, [dispatch, conversationId, isOnScreen]);

  useEffect(() => {
    if (isOnScreen && isLive) dispatch(reportPresence());
  }, [dispatch, conversationId, isOnScreen, isLive]);
}

/** Returns a function to call on each keystroke, with whether a reply is being written. */
export function useTyping() {
  const dispatch = useDispatch();
  const reportedAt = useRef(0);

  return (isTyping) => {
    const isDue = isTyping ? Date.now() - reportedAt.current > TYPING_MS / 2 : reportedAt.current;
    if (!isDue) return;
    reportedAt.current = isTyping ? Date.now() : 0;
    dispatch(reportPresence(isTyping));
  };
}
