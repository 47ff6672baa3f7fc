import { StyleSheet } from 'react-native';
import { measureText } from '../../../../../rules/messages.js';
import AppText from '../../../components/AppText';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme/tokens';

const SHOWN_FROM = 0.8;

/** How much of the channel's limit a text has used, once that starts to matter. */
export default function LengthCounter({ text, channel }) {
  const { t } = useTexts();
  const { length, limit } = measureText(text, channel);
  if (length < limit * SHOWN_FROM) return null;

  return (
    <AppText variant="caption" color={length > limit ? 'danger' : 'muted'} style={styles.counter}>
      {t('attach.length', { length, limit })}
    </AppText>
  );
}

const styles = StyleSheet.create({ counter: { paddingHorizontal: space.sm, textAlign: 'right' } });
