import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { openStages } from '../../../../rules/followUps.js';
import { ChipBar, ChipChoice } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import PagedList from '../../components/PagedList';
import { useNow } from '../../hooks/useNow';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import {
  useCustomerDealsInfiniteQuery,
  useCustomerTasksInfiniteQuery,
} from '../../redux/endpoints/followUps';
import { selectMe } from '../../redux/session';
import { DealRow, isOverdue, TaskRow } from './FollowUpRows';

const TASK_VIEWS = ['mine', 'overdue', 'today'];

function Choice({ label, values, texts, value, onChange }) {
  const { t } = useTexts();
  const options = values.map((each) => ({ value: each, label: t(`${texts}.${each}`) }));
  return (
    <ChipBar>
      <ChipChoice label={label} options={options} value={value} onChange={onChange} />
    </ChipBar>
  );
}

/** The open tasks of every customer: the agent's own, or the team's that are overdue or due today. */
export function TaskList() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const now = useNow();
  const [view, setView] = useState('mine');
  const today = startOfDay(now);
  const filters = {
    mine: { assigneeId: useSelector(selectMe)?.id },
    today: { dueFrom: today.toISOString(), dueBefore: addDays(today, 1).toISOString() },
  };
  const query = useCustomerTasksInfiniteQuery({ done: false, ...filters[view] });
  const rows = rowsOf(query.currentData);
  // Soonest first, so the overdue ones are the start of the list, however the time moves.
  const tasks = view === 'overdue' ? rows.filter((task) => isOverdue(task, now)) : rows;
  const open = ({ id, customerId }) =>
    navigation.navigate('TaskEditor', { customerId, taskId: id, fromList: true });

  return (
    <>
      <Choice
        label={t('task.section')}
        values={TASK_VIEWS}
        texts="task.views"
        value={view}
        onChange={setView}
      />
      <PagedList
        key={view}
        query={{ ...query, hasNextPage: query.hasNextPage && tasks.length === rows.length }}
        data={tasks}
        renderItem={({ item }) => (
          <ListCard>
            <TaskRow withCustomer task={item} now={now} onPress={() => open(item)} />
          </ListCard>
        )}
        empty={
          <EmptyState icon={ListChecks} title={t(`task.noneIn.${view}`)} hint={t('task.addHint')} />
        }
      />
    </>
  );
}

/** The open deals of every customer, a stage at a time. */
export function DealList() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const [stage, setStage] = useState(openStages[0]);
  const query = useCustomerDealsInfiniteQuery({ stage });
  const open = ({ id, customerId }) =>
    navigation.navigate('DealEditor', { customerId, dealId: id, fromList: true });

  return (
    <>
      <Choice
        label={t('deal.stage')}
        values={openStages}
        texts="deal.stages"
        value={stage}
        onChange={setStage}
      />
      <PagedList
        key={stage}
        query={query}
        data={rowsOf(query.currentData)}
        renderItem={({ item }) => (
          <ListCard>
            <DealRow withCustomer deal={item} onPress={() => open(item)} />
          </ListCard>
        )}
        empty={
          <EmptyState icon={Handshake} title={t('deal.noneAtStage')} hint={t('deal.addHint')} />
        }
      />
    </>
  );
}
