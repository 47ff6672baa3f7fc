import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { passwordChange } from '../../../../rules/signIn.js';
import CredentialsForm from '../../components/CredentialsForm';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTexts } from '../../i18n/texts';
import { selectEmail } from '../../redux/session';
import { PasswordField } from '../signIn/fields';
import { useChangePassword } from './useChangePassword';

// Only the administrator can undo a slip, so the new password is typed twice.
const typedTwice = (schema) =>
  schema.extend({ repeated: z.string() }).refine((form) => form.repeated === form.newPassword, {
    path: ['repeated'],
    error: 'password_mismatch',
  });

const changing = typedTwice(passwordChange);
const replacing = typedTwice(passwordChange.omit({ password: true }));

export default function NewPasswordForm({ isTemporary, onDone }) {
  const { t } = useTexts();
  const email = useSelector(selectEmail);
  const form = useForm({
    resolver: zodResolver(isTemporary ? replacing : changing),
    defaultValues: { password: '', newPassword: '', repeated: '' },
  });
  const { control, setFocus } = form;
  const { submit, error, isBusy } = useFormSubmit(form, useChangePassword(isTemporary, onDone));

  return (
    <CredentialsForm username={email} onSubmit={submit}>
      {isTemporary ? null : (
        <PasswordField
          control={control}
          label={t('account.currentPassword')}
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        onSubmitEditing={() => setFocus('repeated')}
      />
      <PasswordField
        isNew
        control={control}
        name="repeated"
        label={t('account.repeatPassword')}
        onSubmitEditing={submit}
      />
      <InlineError error={error} />
      <OnlineButton
        label={t(isTemporary ? 'signIn.continue' : 'common.save')}
        busy={isBusy}
        onPress={submit}
      />
    </CredentialsForm>
  );
}
