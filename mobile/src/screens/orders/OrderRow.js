import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Tappable from '../../components/Tappable';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { shortMoment } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import OrderBadges from './OrderBadges';

export default function OrderRow({ order, title }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const total = useMoney().money(order.total);
  const creator = useAgent(order.createdBy);
  const made = [
    order.number && `#${order.number}`,
    shortMoment(order.createdAt),
    creator?.displayName,
  ].filter(Boolean);
  const badges = [t(`orders.sources.${order.source}`), t(`orders.statuses.${order.status}`)];
  if (order.dispatchedAt) badges.push(t('orders.marks.dispatched'));
  const isCancelled = order.status === 'cancelled';

  return (
    <Tappable
      aria-label={[title, total, ...badges, ...made].join(', ')}
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText variant="name" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        <AppText
          variant="heading"
          color={isCancelled ? 'muted' : 'text'}
          style={isCancelled && styles.struck}
        >
          {total}
        </AppText>
      </View>
      <View style={styles.facts}>
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.made}>
          {made.join(' · ')}
        </AppText>
        <OrderBadges order={order} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  made: { flexGrow: 1, flexShrink: 1 },
  // A long total drops to a line of its own rather than crush the name.
  fill: { flexGrow: 1, flexBasis: 110 },
  struck: { textDecorationLine: 'line-through' },
});
