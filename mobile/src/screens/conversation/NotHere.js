import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

/** Offline, stands above the messages that this device has when the chat has more. */
export default function NotHere() {
  const { t } = useTexts();
  return (
    <View style={styles.line}>
      <AppText variant="caption" color="muted" centered>
        {t('conversation.earlierNotHere')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', minHeight: 48, paddingHorizontal: space.xxl },
});
