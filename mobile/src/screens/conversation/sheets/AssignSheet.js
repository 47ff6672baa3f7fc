import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { mayAssign, mayManageInbox } from '../../../../../rules/permissions.js';
import { NOTE_LENGTH } from '../../../../../rules/notes.js';
import AppText from '../../../components/AppText';
import AssigneeChoices from '../../../components/shared/AssigneeChoices';
import Button from '../../../components/Button';
import InlineError from '../../../components/shared/InlineError';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import { useTexts } from '../../../i18n/texts';
import { useUpdateConversationMutation } from '../../../redux/endpoints/conversations';
import { selectMe } from '../../../redux/session';
import Suggestions from '../Suggestions';
import { useSuggestions } from '../useSuggestions';

/** The hand-off note, which offers colleagues after `@` as the Note box does. */
function NoteField({ form: { control, setValue, setFocus } }) {
  const { t } = useTexts();
  const text = useWatch({ control, name: 'note' });
  const suggestions = useSuggestions({ kind: 'note', text }, null, {
    onText(next) {
      setValue('note', next, { shouldDirty: true });
      setFocus('note');
    },
  });

  return (
    <>
      <Suggestions {...suggestions.list} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('assign.note')}
        maxLength={NOTE_LENGTH}
        onSelectionChange={suggestions.onSelectionChange}
        onKeyPress={(event) =>
          !event.nativeEvent.isComposing &&
          suggestions.onKey(event.nativeEvent.key) &&
          event.preventDefault()
        }
      />
    </>
  );
}

/** Taking and releasing are one tap. Giving the chat to a colleague first offers a note. */
export default function AssignSheet({ conversation, onClose }) {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const { id, assigneeId: ownerId } = conversation;
  const [update, { isLoading, error }] = useUpdateConversationMutation();
  const [colleagueId, setColleagueId] = useState(null);
  const form = useForm({ defaultValues: { note: '' } });
  const { handleSubmit, formState } = form;
  const hasSay = mayManageInbox(me) || ownerId === me.id;

  async function assign(assigneeId, note) {
    const answer = await update({ id, assigneeId, seenAssigneeId: ownerId, note });
    if (!answer.error) onClose();
  }

  const submit = (assigneeId) =>
    handleSubmit(({ note }) => assign(assigneeId, note.trim() || undefined))();

  function choose(assigneeId) {
    if (assigneeId === ownerId && !colleagueId && !formState.isDirty) onClose();
    else if (assigneeId === ownerId) setColleagueId(null);
    else if (assigneeId === null || assigneeId === me.id) submit(assigneeId);
    else setColleagueId(assigneeId);
  }

  const footer = (
    <>
      <InlineError error={error} />
      {hasSay ? null : (
        <AppText variant="small" color="muted">
          {t(ownerId ? 'assign.ownerOrLead' : 'assign.takeFirst')}
        </AppText>
      )}
      {colleagueId ? (
        <>
          <NoteField form={form} />
          <Button
            compact
            label={t(ownerId === me.id ? 'assign.handOff' : 'assign.title')}
            busy={isLoading}
            onPress={() => submit(colleagueId)}
          />
        </>
      ) : null}
    </>
  );
  return (
    <FormSheet
      title={t('assign.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <AssigneeChoices
        value={colleagueId ?? ownerId}
        offers={(assigneeId) => assigneeId === ownerId || mayAssign(me, conversation, assigneeId)}
        onChange={choose}
      />
    </FormSheet>
  );
}
