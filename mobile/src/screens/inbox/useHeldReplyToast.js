import { getFocusedRouteNameFromRoute, useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { selectConversation } from '../../redux/conversations';
import { selectHeldElsewhere, selectHeldReplies } from '../../redux/heldReplies';
import { toastShown } from '../../redux/toast';

export function useHeldText(entry) {
  const { t } = useTexts();
  const name = useSelector(
    (state) => selectConversation(state, entry?.conversationId)?.customer.name,
  );
  return t('held.notice', { name: name ?? t('held.aCustomer') });
}

/** Tells the sender when a reply becomes held, unless its chat or the Inbox's notice already does. */
export function useHeldReplyToast() {
  const dispatch = useDispatch();
  const held = useSelector(selectHeldReplies, shallowEqual);
  const newest = useSelector((state) => selectHeldElsewhere(state).at(-1));
  const text = useHeldText(newest);
  const tab = getFocusedRouteNameFromRoute(useRoute()) ?? 'Inbox';
  const isInboxShown = useIsFocused() && tab === 'Inbox';
  const known = useRef(held);

  useEffect(() => {
    if (newest && !isInboxShown && !known.current.includes(newest)) dispatch(toastShown(text));
    known.current = held;
  }, [dispatch, held, isInboxShown, newest, text]);
}
