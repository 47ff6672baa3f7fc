import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SwipeRow from '../../components/SwipeRow';
import { useTexts } from '../../i18n/texts';

/** Left closes a chat and right snoozes it. Selecting it offers both without a gesture. */
export default function RowSwipe({ conversation, isOff, onAct, children }) {
  const { t } = useTexts();
  const swipe = (action, icon, tone) =>
    isOff || conversation.status === 'closed'
      ? null
      : {
          icon,
          tone,
          label: t(`selection.actions.${action}`),
          onSwipe: () => onAct(action, [conversation]),
        };

  return (
    <SwipeRow
      id={conversation.id}
      left={swipe('close', CheckCheck, 'green')}
      right={swipe('snooze', AlarmClock, 'orange')}
    >
      {children}
    </SwipeRow>
  );
}
