import { createContext, use, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { selectConversation } from '../../redux/conversations';
import { currentSeenSeq } from '../../redux/seen';
import { toastShown, undoOffered } from '../../redux/toast';
import { callForEach, callToRestore, loadWaitingChats, nextWaitingId } from '../../redux/triage';

export const ClosingContext = createContext(null);

/** The open chat's `close(seenSeq?)`, and `expectClose()` for a reply that closes it once stored. */
export const useClosing = () => use(ClosingContext);

/**
 * Calls `onMoveOn(id)` with the next waiting chat once this one has closed at the agent's asking.
 * It goes by the row, so a reply that is held, or a customer who writes again, keeps them here.
 */
export function useMovingOn(conversationId, conversation, onMoveOn) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const store = useStore();
  const expected = useRef(null);
  const isOnScreen = useIsOnScreen();
  const isClosed = conversation?.status === 'closed';

  const moveOn = useEffectEvent((restore) => {
    const nextId = isOnScreen && dispatch(nextWaitingId());
    const text = t('triage.closed', { name: conversation.customer.name });
    dispatch(undoOffered({ text, calls: [restore], returnTo: nextId ? conversationId : null }));
    if (nextId) onMoveOn(nextId);
  });

  useEffect(() => {
    const wish = isClosed && expected.current;
    expected.current = null;
    if (!wish) return;
    let isHere = true;
    wish.loading.then(() => isHere && moveOn(wish.restore));
    return () => void (isHere = false);
  }, [isClosed]);

  return useMemo(() => {
    function expectClose() {
      const restore = callToRestore(selectConversation(store.getState(), conversationId));
      expected.current = { restore, loading: dispatch(loadWaitingChats()) };
    }

    async function close(seenSeq = dispatch(currentSeenSeq(conversationId))) {
      expectClose();
      const call = { id: conversationId, status: 'closed', seenSeq };
      const [refusal] = await dispatch(callForEach('updateConversation', [call]));
      if (!refusal) return;
      expected.current = null;
      dispatch(toastShown(errorMessage(t, refusal.error)));
    }

    return { close, expectClose };
  }, [conversationId, dispatch, store, t]);
}
