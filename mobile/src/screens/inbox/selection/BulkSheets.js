import Tag from 'lucide-react-native/icons/tag';
import { useSelector } from 'react-redux';
import { mayAssign } from '../../../../../rules/permissions.js';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import Row, { ChoiceRow } from '../../../components/Row';
import AssigneeChoices from '../../../components/shared/AssigneeChoices';
import Sheet from '../../../components/Sheet';
import { useTexts } from '../../../i18n/texts';
import { useLabelsQuery } from '../../../redux/endpoints/labels';
import { selectMe } from '../../../redux/session';
import { tones } from '../../../theme/tokens';
import SnoozeChoices from '../../conversation/sheets/SnoozeChoices';

function Assignees({ chats, onChange }) {
  const me = useSelector(selectMe);
  const offers = (id) => id === me.id || chats.some((chat) => mayAssign(me, chat, id));
  return <AssigneeChoices offers={offers} onChange={onChange} />;
}

/** A label that every chat has comes off; any other goes on. */
function Labels({ chats, onChange }) {
  const { t } = useTexts();
  const { data: labels = [] } = useLabelsQuery();
  if (labels.length === 0)
    return <EmptyState icon={Tag} title={t('labels.empty')} hint={t('labels.askLead')} />;

  return labels.map(({ id, name, tone }) => {
    const isOnAll = chats.every(({ labelIds }) => labelIds.includes(id));
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        leading={<Icon of={Tag} size={20} color={tones[tone].text} />}
        label={name}
        chosen={isOnAll}
        onPress={() => onChange({ labelId: id, isOn: !isOnAll })}
      />
    );
  });
}

const CHOICES = { assign: Assignees, label: Labels, snooze: SnoozeChoices };

export function BulkSheet({ action, chats, onChoose, onClose }) {
  const { t } = useTexts();
  const Choices = CHOICES[action];
  const whom =
    chats.length === 1 ? chats[0].customer.name : t('teamwork.chats', { count: chats.length });
  return (
    <Sheet title={`${t(`selection.actions.${action}`)}: ${whom}`} onClose={onClose}>
      <Choices chats={chats} onChange={onChoose} />
    </Sheet>
  );
}

export function RefusedSheet({ report: { text, reasons }, onClose }) {
  const { t } = useTexts();
  return (
    <Sheet
      title={t('selection.refused', { done: text, amount: reasons.length })}
      onClose={onClose}
      footer={<Button compact label={t('labels.done')} onPress={onClose} />}
    >
      {reasons.map(({ chat: { id, customer, channel }, reason }) => (
        <Row
          key={id}
          leading={<Avatar name={customer.name} channel={channel} size={36} />}
          label={customer.name}
          detail={reason}
        />
      ))}
    </Sheet>
  );
}
