import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { dateAndTime, fullDate } from '../../i18n/dates';
import { rowsOf } from '../../redux/cachedLists';
import {
  useCustomerDealsInfiniteQuery,
  useCustomerTasksInfiniteQuery,
} from '../../redux/endpoints/followUps';
import Section from './Section';

const STAGE_TONES = { new: 'cyan', negotiating: 'orange', won: 'green', lost: 'rose' };

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const unbroken = (text) => text.replace(/ /g, '\u00a0');

export function DealsSection({ customerId }) {
  const { t } = useTranslation();
  const { money } = useMoney();
  const navigation = useNavigation();
  const query = useCustomerDealsInfiniteQuery({ customerId, limit: 10 });

  return (
    <Section
      title={t('deal.section')}
      query={query}
      empty={t('deal.none')}
      addLabel={t('deal.add')}
      onAdd={() => navigation.navigate('DealEditor', { customerId })}
    >
      {rowsOf(query.currentData).map(({ id, title, amount, stage, expectedClose }) => (
        <Row
          key={id}
          opens
          label={title}
          detail={joined(
            money(amount),
            expectedClose && unbroken(fullDate(parseISO(expectedClose))),
          )}
          onPress={() => navigation.navigate('DealEditor', { customerId, dealId: id })}
        >
          <Pill label={t(`deal.stages.${stage}`)} tone={STAGE_TONES[stage]} />
        </Row>
      ))}
    </Section>
  );
}

function TaskRow({ task, onPress }) {
  const { t } = useTranslation();
  const assignee = useAgent(task.assigneeId);
  const isOverdue = !task.done && isPast(task.dueAt);
  return (
    <Row
      opens
      label={task.title}
      detail={joined(dateAndTime(task.dueAt), assignee?.displayName)}
      onPress={onPress}
    >
      {task.done ? <Pill label={t('task.done')} tone="green" /> : null}
      {isOverdue ? <Pill label={t('task.overdue')} tone="orange" /> : null}
    </Row>
  );
}

export function TasksSection({ customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCustomerTasksInfiniteQuery({ customerId, limit: 100 });
  const openFirst = rowsOf(query.currentData).sort(
    (a, b) => a.done - b.done || a.dueAt.localeCompare(b.dueAt),
  );

  return (
    <Section
      title={t('task.section')}
      query={query}
      empty={t('task.none')}
      addLabel={t('task.add')}
      onAdd={() => navigation.navigate('TaskEditor', { customerId })}
    >
      {openFirst.map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          onPress={() => navigation.navigate('TaskEditor', { customerId, taskId: task.id })}
        />
      ))}
    </Section>
  );
}
