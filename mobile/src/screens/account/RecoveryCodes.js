import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CopyButton from '../../components/shared/CopyButton';
import { useTexts } from '../../i18n/texts';
import { recoveryCodesSettled } from '../../redux/session';
import { space } from '../../theme/tokens';

export default function RecoveryCodes({ codes, onDone }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const text = codes.join('\n');

  function confirm() {
    dispatch(recoveryCodesSettled());
    onDone();
  }

  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">
        {t('twoStep.codesTitle')}
      </AppText>
      <AppText color="soft">{t('twoStep.codesText')}</AppText>
      <Card style={styles.card}>
        <AppText selectable variant="message" centered style={styles.codes}>
          {text}
        </AppText>
        <CopyButton label={t('twoStep.copyCodes')} text={text} />
      </Card>
      <Button label={t('twoStep.codesSaved')} onPress={confirm} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingTop: space.lg },
  codes: { lineHeight: 30, letterSpacing: 1 },
});
