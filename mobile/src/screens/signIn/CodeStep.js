import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { recoveryForm, twoStepForm } from '../../../../rules/signIn.js';
import Button from '../../components/Button';
import CredentialsForm from '../../components/CredentialsForm';
import InlineError from '../../components/shared/InlineError';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTexts } from '../../i18n/texts';
import { signIn } from '../../redux/signIn';
import EntryPage from './EntryPage';
import { CodeField } from './fields';

/** The second step, for `credentials` that the server has found right. */
export default function CodeStep({ credentials, onBack }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [isRecovery, setIsRecovery] = useState(false);
  const form = useForm({
    resolver: zodResolver(isRecovery ? recoveryForm : twoStepForm),
    defaultValues: { code: '' },
  });
  const { submit, error, isBusy } = useFormSubmit(form, ({ code }) =>
    dispatch(signIn({ ...credentials, code })),
  );

  function switchKind() {
    form.reset();
    setIsRecovery(!isRecovery);
  }

  return (
    <EntryPage
      title={t('twoStep.title')}
      subtitle={t(isRecovery ? 'twoStep.askRecovery' : 'twoStep.ask')}
      onBack={onBack}
    >
      <CredentialsForm onSubmit={submit}>
        <CodeField
          key={isRecovery}
          autoFocus
          control={form.control}
          isRecovery={isRecovery}
          onSubmitEditing={submit}
        />
        <InlineError error={error} />
        <Button label={t('signIn.continue')} busy={isBusy} onPress={submit} />
      </CredentialsForm>
      <Button
        kind="link"
        label={t(isRecovery ? 'twoStep.useApp' : 'twoStep.useRecovery')}
        onPress={switchKind}
      />
    </EntryPage>
  );
}
