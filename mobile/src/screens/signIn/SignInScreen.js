import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { serverAddress, signInForm } from '../../../../rules/signIn.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CredentialsForm from '../../components/CredentialsForm';
import InlineError from '../../components/shared/InlineError';
import TextField from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTexts } from '../../i18n/texts';
import { selectEmail, selectOrganization, selectSignInNotice } from '../../redux/session';
import { serverChoice, signIn } from '../../redux/signIn';
import CodeStep from './CodeStep';
import EntryPage from './EntryPage';
import { PasswordField, VERBATIM } from './fields';
import ServerField from './ServerField';

const withServer = signInForm.extend({ server: serverAddress({ allowsHttp: __DEV__ }) });

/** Why the agent finds themself here. */
function Notice() {
  const { t } = useTexts();
  const code = useSelector(selectSignInNotice);
  if (code !== 'sign_in_required') return <InlineError error={code && { code }} />;
  return <Banner tone="cyan" icon={Clock} text={t('signIn.expired')} />;
}

export default function SignInScreen() {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [server] = useState(() => dispatch(serverChoice()));
  const orgCode = useSelector(selectOrganization)?.code ?? '';
  const email = useSelector(selectEmail) ?? '';
  const [awaitingCode, setAwaitingCode] = useState(null);
  const form = useForm({
    resolver: zodResolver(server === null ? signInForm : withServer),
    defaultValues: { server, orgCode, email, password: '' },
  });
  const { control, setFocus } = form;

  const { submit, error, isBusy } = useFormSubmit(form, (credentials) =>
    dispatch(signIn(credentials)).catch((problem) => {
      if (problem.code !== 'two_step_required') throw problem;
      setAwaitingCode(credentials);
    }),
  );

  if (awaitingCode) {
    return <CodeStep credentials={awaitingCode} onBack={() => setAwaitingCode(null)} />;
  }
  return (
    <EntryPage title={t('common.appName')} subtitle={t('signIn.subtitle')}>
      {server === null ? null : <ServerField control={control} known={server} />}
      <CredentialsForm onSubmit={submit}>
        <TextField
          {...VERBATIM}
          control={control}
          name="orgCode"
          id="organization"
          label={t('signIn.orgCode')}
          icon={Store}
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <TextField
          {...VERBATIM}
          control={control}
          name="email"
          id="username"
          label={t('signIn.email')}
          icon={Mail}
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          id="password"
          label={t('signIn.password')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {error ? <InlineError error={error} /> : <Notice />}
        <Button label={t('signIn.submit')} busy={isBusy} onPress={submit} />
      </CredentialsForm>
      <AppText variant="small" color="muted" centered>
        {t('signIn.askAdministrator')}
      </AppText>
    </EntryPage>
  );
}
