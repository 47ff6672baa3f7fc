import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Icon from '../../components/Icon';
import MenuChip from '../../components/MenuChip';
import { selectIsOffline } from '../../redux/connection';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { useClosing } from './useClosing';

/** Close, or once a reply is written "Send and close". Either leads on to the next waiting chat. */
export default function CloseButton({ conversation, hasReply, onSendAndClose }) {
  const { t } = useTranslation();
  const { close } = useClosing();
  const isOffline = useSelector(selectIsOffline);
  const isOffered = conversation.status !== 'closed' && !isOffline;
  useShortcuts({
    close: isOffered && (() => close()),
    sendAndClose: isOffered && hasReply && onSendAndClose,
  });
  if (!isOffered) return null;

  return (
    <MenuChip
      aria-label={t(hasReply ? 'triage.sendAndClose' : 'triage.closeChat')}
      label={t(hasReply ? 'triage.sendAndClose' : 'triage.close')}
      tone={hasReply ? 'cyan' : undefined}
      leading={<Icon of={CheckCheck} size={15} color="accent" />}
      ending={null}
      onPress={() => (hasReply ? onSendAndClose() : close())}
    />
  );
}
