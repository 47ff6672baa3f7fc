import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { shelfOf, statuses } from '../../../../../rules/conversations.js';
import Row, { ChoiceRow } from '../../../components/Row';
import { dateAndTime } from '../../../i18n/dates';
import { useTexts } from '../../../i18n/texts';

const ICONS = { open: CircleDot, pending: Hourglass, closed: CircleCheck };

export default function StatusChoices({ conversation, onOpen, onChange }) {
  const { t } = useTexts();
  const { snoozed, snoozedUntil } = conversation;
  const snoozeEnd = snoozedUntil
    ? t('snooze.until', { time: dateAndTime(snoozedUntil) })
    : t('snooze.untilReply');

  return (
    <>
      {statuses.map((status) => (
        <ChoiceRow
          key={status}
          icon={ICONS[status]}
          label={t(`inbox.statuses.${status}`)}
          detail={t(`status.meanings.${status}`)}
          chosen={shelfOf(conversation) === status}
          onPress={() => onChange({ status })}
        />
      ))}
      <Row
        opens
        icon={AlarmClock}
        label={t(snoozed ? 'inbox.statuses.snoozed' : 'snooze.title')}
        detail={snoozed ? snoozeEnd : t('snooze.meaning')}
        onPress={() => onOpen('snooze')}
      />
    </>
  );
}
