import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { isPast } from 'date-fns/isPast';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { taskForm } from '../../../../rules/followUps.js';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import RecordForm from '../../components/shared/RecordForm';
import RecordLoader from '../../components/shared/RecordLoader';
import { SwitchRow } from '../../components/Row';
import TextField from '../../components/TextField';
import { following } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { useSaveTaskMutation, useTaskQuery } from '../../redux/endpoints/followUps';
import { selectMe } from '../../redux/session';
import AssigneeField from './AssigneeField';
import { useFollowUpSaving } from './useFollowUpSaving';

function TaskEditor({ task }) {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const form = useForm({
    resolver: zodResolver(taskForm),
    ...following({
      title: task?.title ?? '',
      dueAt: task?.dueAt ?? setHours(startOfTomorrow(), 9).toISOString(),
      assigneeId: task?.assigneeId ?? me?.id,
      done: task?.done ?? false,
    }),
  });
  const { control } = form;
  const { field: done } = useController({ control, name: 'done' });
  const reminder = isPast(useWatch({ control, name: 'dueAt' })) ? 'task.past' : 'task.reminder';
  const editor = useFollowUpSaving(form, task, useSaveTaskMutation());

  function setDone(isDone) {
    done.onChange(isDone);
    done.onBlur();
  }

  return (
    <RecordForm title={t(task ? 'task.edit' : 'task.add')} {...editor}>
      <TextField control={control} name="title" label={t('editor.title')} />
      <DateField
        withTime
        control={control}
        name="dueAt"
        label={t('task.due')}
        hint={done.value ? null : t(reminder)}
      />
      <AssigneeField control={control} />
      <Card>
        <SwitchRow label={t('task.done')} value={done.value} onChange={setDone} />
      </Card>
    </RecordForm>
  );
}

export default function TaskEditorScreen({ route }) {
  const { t } = useTexts();
  const { taskId } = route.params;
  const query = useTaskQuery(taskId ?? skipToken);
  if (!taskId) return <TaskEditor />;

  return (
    <RecordLoader title={t('task.edit')} query={query} id={taskId} listedIn="customerTasks">
      {(task) => <TaskEditor task={task} />}
    </RecordLoader>
  );
}
