import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { readingClearsUnread } from '../../../../rules/conversations.js';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { selectIsOffline } from '../../redux/connection';
import { useMarkReadMutation } from '../../redux/endpoints/conversations';
import { selectMessages } from '../../redux/messages';
import { selectLeftAt } from '../../redux/seen';
import { selectMe } from '../../redux/session';

/** Marks as read what has been on screen, when this agent's reading counts. Returns a way to stop. */
export function useMarkRead(conversation) {
  const [markRead] = useMarkReadMutation();
  const id = conversation?.id;
  const me = useSelector(selectMe);
  const isOffline = useSelector(selectIsOffline);
  const [hasStopped, setHasStopped] = useState(false);
  const isUnread = conversation?.unreadCount > 0;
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
    if (isDue) markRead({ id, seq });
  }, [isDue, id, seq, markRead]);

  return () => setHasStopped(true);
}
