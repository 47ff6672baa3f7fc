import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { signInForm } from '../../../../rules/signIn.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import InlineError from '../../components/InlineError';
import TextField from '../../components/TextField';
import { selectOrganization, selectSignInNotice } from '../../redux/session';
import { signIn } from '../../redux/signingIn';
import { colors, space } from '../../theme/tokens';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export default function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector(selectSignInNotice);
  const orgCode = useSelector(selectOrganization)?.code ?? '';
  const [error, setError] = useState(notice && { code: notice });
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(signInForm),
    defaultValues: { orgCode, email: '', password: '' },
  });
  const submit = handleSubmit((form) => dispatch(signIn(form)).catch(setError));

  return (
    <FormScreen contentStyle={styles.form}>
      <View style={styles.head}>
        <View style={styles.tile}>
          <Image source={require('../../../assets/mark.png')} alt="" style={styles.mark} />
        </View>
        <AppText role="heading" variant="display">
          {t('common.appName')}
        </AppText>
        <AppText variant="small" color="muted" centered>
          {t('signIn.subtitle')}
        </AppText>
      </View>
      <TextField
        {...VERBATIM}
        control={control}
        name="orgCode"
        label={t('signIn.orgCode')}
        icon={Store}
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        {...VERBATIM}
        control={control}
        name="email"
        label={t('signIn.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...VERBATIM}
        control={control}
        name="password"
        label={t('signIn.password')}
        icon={Lock}
        secret
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <InlineError error={error} />
      <Button label={t('signIn.submit')} busy={formState.isSubmitting} onPress={submit} />
      <AppText variant="small" color="muted" centered>
        {t('signIn.askAdministrator')}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: {
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
  },
  head: { alignItems: 'center', marginBottom: space.sm },
  tile: {
    marginBottom: space.md,
    padding: space.xl,
    borderRadius: 28,
    backgroundColor: colors.wash,
  },
  mark: { width: 48, height: 48 },
});
