import { StyleSheet, View } from 'react-native';
import { useAnnounced } from '../hooks/useAnnounced';
import { errorMessage } from '../i18n';
import { useTexts } from '../i18n/texts';
import { space } from '../theme/tokens';
import AppText from './AppText';

/** The label above a form control and the message below it. A rule's message is an error code. */
export default function Field({ label, hint, value, error, style, children }) {
  const { t } = useTexts();
  const problem = error && errorMessage(t, { code: error.message, message: error.message, value });
  useAnnounced(problem && `${label}: ${problem}`);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="soft">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {problem}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
