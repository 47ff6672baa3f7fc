import { zodResolver } from '@hookform/resolvers/zod';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useForm } from 'react-hook-form';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { twoStepForm } from '../../../../rules/signIn.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QrCode from '../../components/QrCode';
import CopyButton from '../../components/shared/CopyButton';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTexts } from '../../i18n/texts';
import { askForRecoveryCodes, checkTwoStep } from '../../redux/accountState';
import { toastShown } from '../../redux/toast';
import { sizes, space } from '../../theme/tokens';
import { CodeField } from '../signIn/fields';

/**
 * Hands `secret` to an authenticator app, and turns two-step on with the first code from it.
 * `onDone` gets the server's answer, or null if it is on and the answer was lost.
 */
export default function AuthenticatorSetup({ secret: { key, uri }, onDone }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  // A phone cannot scan its own screen.
  const isPhone = useWindowDimensions().width < sizes.wide;
  const form = useForm({ resolver: zodResolver(twoStepForm), defaultValues: { code: '' } });
  const { submit, error, isBusy } = useFormSubmit(form, async (values) => {
    try {
      onDone(await dispatch(askForRecoveryCodes('/me/two-step', values)));
    } catch (problem) {
      if (problem.status === 400 || !(await dispatch(checkTwoStep()).catch(() => false)))
        throw problem;
      await onDone(null);
    }
  });
  const openApp = () => Linking.openURL(uri).catch(() => dispatch(toastShown(t('twoStep.noApp'))));

  return (
    <>
      <AppText color="soft">{t('twoStep.scan')}</AppText>
      <Card style={styles.card}>
        <QrCode text={uri} label={t('twoStep.qr')} />
        <AppText selectable variant="name" centered style={styles.key}>
          {key.match(/.{1,4}/g).join(' ')}
        </AppText>
        <View style={styles.actions}>
          <CopyButton label={t('twoStep.copyKey')} text={key} />
          {isPhone ? (
            <Button
              kind="link"
              icon={ExternalLink}
              label={t('twoStep.openApp')}
              onPress={openApp}
            />
          ) : null}
        </View>
      </Card>
      <AppText color="soft">{t('twoStep.enter')}</AppText>
      <CodeField
        control={form.control}
        hint={t('account.signsOthersOut')}
        onSubmitEditing={submit}
      />
      <InlineError error={error} />
      <OnlineButton label={t('twoStep.turnOn')} busy={isBusy} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: space.sm, paddingTop: space.lg },
  key: { maxWidth: 220, marginTop: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
