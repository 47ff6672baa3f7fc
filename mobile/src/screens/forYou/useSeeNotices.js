import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { selectIsOffline } from '../../redux/connection';
import { useMarkReadMutation } from '../../redux/endpoints/conversations';
import { selectNoticedIds } from '../../redux/endpoints/forYou';
import { selectSeenSeq } from '../../redux/seen';

/** Opening a chat takes its mentions and hand-overs off For you, whoever the chat belongs to. */
export function useSeeNotices(id) {
  const [markRead] = useMarkReadMutation();
  const isOnScreen = useIsOnScreen();
  const seq = useSelector(
    (state) =>
      isOnScreen &&
      !selectIsOffline(state) &&
      selectNoticedIds(state, ['mention', 'handover']).includes(id) &&
      selectSeenSeq(state, id),
  );
  useEffect(() => {
    if (seq) markRead({ id, seq });
  }, [id, seq, markRead]);
}
