import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Row from '../../../components/Row';
import { useToastOnError } from '../../../hooks/useToastOnError';
import { useTexts } from '../../../i18n/texts';
import { useMarkUnreadMutation } from '../../../redux/endpoints/conversations';

export default function MoreChoices({ conversation, onOpen, onChange, onClose, onLeave }) {
  const { t } = useTexts();
  const { id, spam } = conversation;
  const toastOnError = useToastOnError();
  const [markUnread] = useMarkUnreadMutation();

  // A chat that stayed on screen would be read again at once.
  function leaveUnread() {
    onClose();
    onLeave();
    toastOnError(markUnread({ id }));
  }

  return (
    <>
      <Row opens icon={Search} label={t('search.find')} onPress={() => onOpen('find')} />
      <Row opens icon={Tag} label={t('labels.title')} onPress={() => onOpen('labels')} />
      <Row opens icon={AlarmClock} label={t('snooze.title')} onPress={() => onOpen('snooze')} />
      <Row icon={MessageSquareDot} label={t('conversation.markUnread')} onPress={leaveUnread} />
      <Row
        icon={Ban}
        danger={!spam}
        label={t(spam ? 'conversation.notSpam' : 'conversation.markSpam')}
        detail={spam ? null : t('conversation.spamMeaning')}
        onPress={() => onChange({ spam: !spam })}
      />
    </>
  );
}
