import { zodResolver } from '@hookform/resolvers/zod';
import axios from 'axios';
import { getCountries } from 'libphonenumber-js/min';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import * as z from 'zod';
import { firstAdministrator, newOrganization } from '../../../rules/admin.js';
import Button from '../../src/components/Button';
import CredentialsForm from '../../src/components/CredentialsForm';
import InlineError from '../../src/components/shared/InlineError';
import TextField from '../../src/components/TextField';
import { useFormSubmit } from '../../src/hooks/useFormSubmit';
import { useTexts } from '../../src/i18n/texts';
import { signIn } from '../../src/redux/signIn';
import EntryPage from '../../src/screens/signIn/EntryPage';
import { PasswordField, VERBATIM } from '../../src/screens/signIn/fields';
import PlaceFields from '../organization/PlaceFields';

const schema = z.object({ organization: newOrganization, administrator: firstAdministrator });

const post = (url, data) =>
  axios.post(url, data).catch(({ response }) => {
    throw response ? { code: 'server_error', ...response.data } : { code: 'unreachable' };
  });

const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

// Not by the browser's language, which is American English on many a Vietnamese laptop.
const keepsTimeZone = (region) =>
  new Intl.Locale('und', { region }).getTimeZones?.()?.includes(timeZone);

const defaultValues = {
  organization: {
    name: '',
    code: '',
    country: getCountries().find(keepsTimeZone) ?? '',
    timezone: timeZone,
    currency: '',
  },
  administrator: { name: '', email: '', password: '' },
};

/** The organization and its first administrator, who is then signed in. */
export default function Setup({ token, onDone }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [refusal, setRefusal] = useState(null);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { control } = form;

  useEffect(() => {
    post('/setup/check', { token }).catch(
      (problem) => problem.code === 'setup_link_invalid' && setRefusal(problem),
    );
  }, [token]);

  const { submit, error, isBusy } = useFormSubmit(form, async (values) => {
    const { email, password } = values.administrator;
    const enter = () => dispatch(signIn({ orgCode: values.organization.code, email, password }));
    try {
      await post('/setup', { ...values, token });
      await enter();
    } catch (problem) {
      if (problem.code === 'password_common')
        return form.setError('administrator.password', { message: problem.code });
      if (problem.code !== 'setup_link_invalid') throw problem;
      // An earlier try may have spent the link, and its answer been lost.
      await enter().catch(() => Promise.reject(problem));
    }
    return onDone(password);
  });

  if (refusal) {
    return (
      <EntryPage title={t('setup.title')} onBack={() => onDone(null)}>
        <InlineError error={refusal} />
      </EntryPage>
    );
  }
  return (
    <EntryPage title={t('setup.title')} subtitle={t('setup.step', { step: 1 })}>
      <TextField control={control} name="organization.name" label={t('organization.name')} />
      <TextField
        {...VERBATIM}
        control={control}
        name="organization.code"
        label={t('signIn.orgCode')}
        hint={t('setup.codeHint')}
      />
      <PlaceFields control={control} prefix="organization." />
      <CredentialsForm onSubmit={submit}>
        <TextField control={control} name="administrator.name" label={t('setup.yourName')} />
        <TextField
          {...VERBATIM}
          control={control}
          name="administrator.email"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="username"
        />
        <PasswordField
          isNew
          control={control}
          name="administrator.password"
          label={t('signIn.password')}
          hint={t('account.passwordHint')}
          onSubmitEditing={submit}
        />
        <InlineError error={error} />
        <Button label={t('signIn.continue')} busy={isBusy} onPress={submit} />
      </CredentialsForm>
    </EntryPage>
  );
}
