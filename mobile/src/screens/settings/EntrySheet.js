import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

/** Adds, edits or deletes one entry of a `SharedListScreen`. */
export default function EntrySheet({ entry, texts, schema, Fields, rowOf, onClose, ...mutations }) {
  const { t } = useTexts();
  const { useSave, useDelete } = mutations;
  const [save, saving] = useSave();
  const [remove, deleting] = useDelete();
  const [isAsking, setIsAsking] = useState(false);
  // Saved while its files are still on their way, the entry would be without them.
  const [isFilling, setIsFilling] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: entry,
  });

  const submit = handleSubmit(async (values) => {
    const { error } = await save({ id: entry.id, ...values });
    if (!error) onClose();
    else if (error.field) setError(error.field, { message: error.code });
  });

  async function confirmDelete() {
    const { error } = await remove(entry.id);
    if (!error) onClose();
  }

  const footer = (
    <>
      <InlineError error={!saving.error?.field && saving.error} />
      <OnlineButton
        compact
        label={t('common.save')}
        busy={saving.isLoading}
        disabled={isFilling}
        onPress={submit}
      />
      {entry.id ? (
        <Button compact kind="plain" label={t('entry.delete')} onPress={() => setIsAsking(true)} />
      ) : null}
    </>
  );
  return (
    <FormSheet
      title={t(`${texts}.${entry.id ? 'edit' : 'add'}`)}
      isDirty={formState.isDirty || isFilling}
      onClose={onClose}
      footer={footer}
    >
      <View style={styles.fields}>
        <Fields control={control} onBusy={setIsFilling} />
      </View>
      {isAsking ? (
        <ConfirmDialog
          danger
          title={t('entry.deleteTitle', { name: rowOf(entry).label })}
          text={t(`${texts}.deleteText`)}
          confirmLabel={t('entry.delete')}
          busy={deleting.isLoading}
          error={deleting.error}
          onConfirm={confirmDelete}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
