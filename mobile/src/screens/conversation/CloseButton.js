import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, useEffect, useRef, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import Icon from '../../components/Icon';
import MenuChip from '../../components/MenuChip';
import { watched } from '../../device/watched';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { useClosing } from './useClosing';

const DOUBLE_TAP_MS = 600;

// Shared by all chats: the second half of a double tap would land on the next customer's Close.
const justPressed = watched(false);

const Chip = memo(function Chip({ hasReply, action }) {
  const { t } = useTexts();
  const isResting = useSyncExternalStore(justPressed.subscribe, justPressed.get);

  function press() {
    justPressed.set(true);
    setTimeout(justPressed.set, DOUBLE_TAP_MS, false);
    action.current();
  }

  return (
    <MenuChip
      aria-label={t(hasReply ? 'triage.sendAndClose' : 'triage.closeChat')}
      label={t(hasReply ? 'triage.sendAndClose' : 'triage.close')}
      tone={hasReply ? 'cyan' : undefined}
      leading={<Icon of={CheckCheck} size={15} color="accent" />}
      ending={null}
      disabled={isResting}
      onPress={press}
    />
  );
});

/** Close, or once a reply is written "Send and close". Either leads on to the next waiting chat. */
export default function CloseButton({ conversation, hasReply, onSendAndClose }) {
  const { close } = useClosing();
  const isOffline = useSelector(selectIsOffline);
  const isOffered = conversation.status !== 'closed' && !isOffline;
  // In a ref, so that a keystroke does not redraw the chip.
  const action = useRef(null);
  useEffect(() => {
    action.current = hasReply ? onSendAndClose : close;
  });
  useShortcuts({
    close: isOffered && (() => close()),
    sendAndClose: isOffered && hasReply && onSendAndClose,
  });

  return isOffered ? <Chip hasReply={hasReply} action={action} /> : null;
}
