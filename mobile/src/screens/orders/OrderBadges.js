import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

const TONES = { chat: 'cyan', outside: 'grey', active: 'green', cancelled: 'rose' };

export default function OrderBadges({ order: { source, status, dispatchedAt } }) {
  const { t } = useTexts();
  return (
    <View style={styles.badges}>
      <Pill label={t(`orders.sources.${source}`)} tone={TONES[source]} />
      <Pill label={t(`orders.statuses.${status}`)} tone={TONES[status]} />
      {dispatchedAt ? <Pill label={t('orders.marks.dispatched')} tone="note" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
