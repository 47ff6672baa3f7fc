import { parseISO } from 'date-fns/parseISO';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { dateAndTime, fullDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';

const STAGE_TONES = { new: 'cyan', negotiating: 'orange', won: 'green', lost: 'rose' };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const unbroken = (text) => text.replace(/ /g, '\u00a0');

export const isOverdue = ({ done, dueAt }, now) => !done && Date.parse(dueAt) < now;

export function DealRow({ deal, withCustomer, onPress }) {
  const { t } = useTexts();
  const { title, amount, stage, expectedClose, customer } = deal;
  const closing = expectedClose && unbroken(fullDate(parseISO(expectedClose)));
  return (
    <Row
      opens
      label={title}
      detail={joined(withCustomer && customer.name, useMoney().money(amount), closing)}
      onPress={onPress}
    >
      <Pill label={t(`deal.stages.${stage}`)} tone={STAGE_TONES[stage]} />
    </Row>
  );
}

export function TaskRow({ task, now, withCustomer, onPress }) {
  const { t } = useTexts();
  const assignee = useAgent(task.assigneeId)?.displayName;
  return (
    <Row
      opens
      label={task.title}
      detail={joined(withCustomer && task.customer.name, dateAndTime(task.dueAt), assignee)}
      onPress={onPress}
    >
      {task.done ? <Pill label={t('task.done')} tone="green" /> : null}
      {isOverdue(task, now) ? <Pill label={t('task.overdue')} tone="orange" /> : null}
    </Row>
  );
}
