import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { toastShown } from '../redux/toast';

const differs = (record, values) =>
  Object.entries(values).some(
    ([name, value]) => name in record && JSON.stringify(record[name]) !== JSON.stringify(value),
  );

/**
 * Saves a react-hook-form `form` with `save(body)`, then calls `onSaved(record)` once. Given the
 * `id` of a record it sends only what was changed, so a colleague's edit of the rest stays.
 */
export function useSaveRecord(form, { id, save, savedText, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // One for the life of the form: a double tap or a retry then never makes a second record.
  const [clientId] = useState(() => nanoid());
  const [error, setError] = useState(null);
  const [saved, setSaved] = useState(null);
  const [earlier, setEarlier] = useState(null);
  const { dirtyFields, isDirty, isSubmitting } = form.formState;

  // After the render that lets go of the screen, or leaving would ask about the typed text.
  const leave = useEffectEvent(onSaved);
  const isSaved = saved !== null;
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  const finish = (record) => setSaved((first) => first ?? record);

  const submit = form.handleSubmit(async (values) => {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
    setError(null);
    try {
      const record = await save(
        id ? { id, ...Object.fromEntries(changes) } : { clientId, ...values },
      );
      // An attempt whose answer was lost had got through, and the form has been changed since.
      if (!id && !record.existing && differs(record, values)) return setEarlier(record);
      const notice = record.existing ? t('contacts.exists') : savedText;
      if (notice) dispatch(toastShown(notice));
      finish(record);
    } catch (problem) {
      if (problem.status === 400 && problem.field in values)
        form.setError(problem.field, { message: problem.code }, { shouldFocus: true });
      else setError(problem);
    }
  });

  return {
    submit,
    finish,
    earlier,
    forgetEarlier: () => setEarlier(null),
    error,
    clearError: () => setError(null),
    isBusy: isSubmitting || isSaved,
    hasUnsaved: isDirty && !isSaved,
  };
}
