import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { isDoubtfulPhone } from '../../../rules/phone.js';
import { useTexts } from '../i18n/texts';
import { toastShown } from '../redux/toast';

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const differs = (record, values) =>
  Object.entries(values).some(([name, value]) => name in record && !isSame(record[name], value));

/** `useForm` options by which the fields that the agent has not changed follow the stored record. */
export const following = (values) => ({
  values,
  resetOptions: {
    keepDirtyValues: true,
    keepTouched: true,
    keepErrors: true,
    keepIsSubmitted: true,
  },
});

/**
 * Saves a react-hook-form `form` with `save(body, intent)`, then calls `onSaved(record, intent)`
 * once; `intent` is what `submit` was given. Given the `id` of a record it sends only the fields
 * that the agent changed or chose, so a colleague's edit of the rest stays. If `newPhoneIn(values)`
 * gives a number that looks a digit off, it asks first.
 */
export function useSaveRecord(form, { id, save, savedText, onSaved, newPhoneIn, ...given }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  // One for the life of the form: a double tap or a retry then never makes a second record.
  const [ownClientId] = useState(() => nanoid());
  const clientId = given.clientId ?? ownClientId;
  const [intent, setIntent] = useState({});
  const [error, setError] = useState(null);
  const [saved, setSaved] = useState(null);
  const [earlier, setEarlier] = useState(null);
  const [doubtfulPhone, setDoubtfulPhone] = useState(null);
  const { defaultValues, touchedFields, isDirty, isSubmitting } = form.formState;

  // After the render that lets go of the screen, or leaving would ask about the typed text.
  const leave = useEffectEvent((record) => onSaved(record, intent));
  const isSaved = saved !== null;
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  const finish = (record) => setSaved((first) => first ?? record);

  // What is shown may be older than what is stored, so choosing it again is a change too.
  const isChosen = ([name]) =>
    touchedFields[name] || !isSame(form.getValues(name), defaultValues[name]);

  async function attempt(values, wanted) {
    const phone = newPhoneIn?.(values);
    const isAsked = phone && phone !== wanted.checkedPhone && isDoubtfulPhone(phone);
    setIntent(wanted);
    setError(null);
    setDoubtfulPhone(isAsked ? phone : null);
    if (isAsked) return;

    try {
      const changes = Object.fromEntries(Object.entries(values).filter(isChosen));
      const record = await save(id ? { id, ...changes } : { clientId, ...values }, wanted);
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
  }

  const submit = (wanted = {}) => form.handleSubmit((values) => attempt(values, wanted))();

  return {
    submit,
    /** The last attempt once more, with `more` added to its intent. */
    again: (more) => submit({ ...intent, ...more }),
    finish,
    earlier,
    forgetEarlier: () => setEarlier(null),
    doubtfulPhone,
    forgetDoubt: () => setDoubtfulPhone(null),
    error,
    clearError: () => setError(null),
    isBusy: isSubmitting || isSaved,
    hasUnsaved: isDirty && !isSaved,
  };
}
