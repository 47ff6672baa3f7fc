import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import {
  useCustomerDealsInfiniteQuery,
  useCustomerTasksInfiniteQuery,
} from '../../redux/endpoints/followUps';
import { DealRow, TaskRow } from '../followUps/FollowUpRows';
import Section from './Section';

export function DealsSection({ customerId }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const query = useCustomerDealsInfiniteQuery({ customerId, limit: 10 });
  const open = (dealId) => navigation.navigate('DealEditor', { customerId, dealId });

  return (
    <Section
      title={t('deal.section')}
      query={query}
      empty={t('deal.none')}
      addLabel={t('deal.add')}
      onAdd={() => open()}
    >
      {rowsOf(query.currentData).map((deal) => (
        <DealRow key={deal.id} deal={deal} onPress={() => open(deal.id)} />
      ))}
    </Section>
  );
}

/** Open tasks, soonest first, and then finished ones, latest first. */
export function TasksSection({ customerId }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const now = useNow();
  const toDo = useCustomerTasksInfiniteQuery({ customerId, done: false, limit: 100 });
  const done = useCustomerTasksInfiniteQuery({ customerId, done: true, order: 'desc', limit: 5 });
  const isOnToDo = toDo.hasNextPage || toDo.isError || !toDo.currentData;
  const listed = [
    ...rowsOf(toDo.currentData),
    ...(toDo.hasNextPage ? [] : rowsOf(done.currentData)),
  ];
  // The two lists arrive apart, so a task that has just changed can be in both.
  const tasks = listed.filter(
    (task, at) =>
      !listed.some(
        (other, place) => other.id === task.id && (other.version - task.version || at - place) > 0,
      ),
  );
  const open = (taskId) => navigation.navigate('TaskEditor', { customerId, taskId });

  return (
    <Section
      title={t('task.section')}
      query={isOnToDo ? toDo : done}
      empty={t('task.none')}
      addLabel={t('task.add')}
      onAdd={() => open()}
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} now={now} onPress={() => open(task.id)} />
      ))}
    </Section>
  );
}
