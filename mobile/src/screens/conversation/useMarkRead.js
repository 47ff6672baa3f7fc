import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readingClearsUnread } from '../../../../rules/conversations.js';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { selectIsOffline } from '../../redux/connection';
import { useMarkReadMutation } from '../../redux/endpoints/conversations';
import { selectMessages } from '../../redux/messages';
import { currentSeenSeq, selectLeftAt } from '../../redux/seen';
import { selectMe } from '../../redux/session';

/** Marks as read what has been on screen, when this agent's reading counts. */
export function useMarkRead(conversation, hasStopped) {
  const [markRead] = useMarkReadMutation();
  const dispatch = useDispatch();
  const id = conversation.id;
  const me = useSelector(selectMe);
  const isOffline = useSelector(selectIsOffline);
  const isUnread = conversation.unreadCount > 0;
  const seq = useSelector(
    (state) => isUnread && (selectLeftAt(state, id) ?? selectMessages(state, id).at(-1)?.seq),
  );
  const isOnScreen = useIsOnScreen();
  const isDue =
    isOnScreen &&
    !isOffline &&
    !hasStopped &&
    me &&
    isUnread &&
    seq > conversation.readSeq &&
    readingClearsUnread(me, conversation);

  useEffect(() => {
    // The timeline may have left its end, for the first unread message, since this was rendered.
    if (isDue && seq <= dispatch(currentSeenSeq(id))) markRead({ id, seq });
  }, [isDue, id, seq, markRead, dispatch]);
}
