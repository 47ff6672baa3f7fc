import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet, View } from 'react-native';
import { itemLine } from '../../../../rules/orders.js';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { timeOfDay } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { colors, radius, space } from '../../theme/tokens';

export const isOrderCard = ({ kind, content }) =>
  kind === 'activity' && ['order', 'orderCancelled'].includes(content.type);

/** An order, or its cancellation, in the chat that it came from. The customer does not see it. */
export default function OrderCard({ activity: { content, sentBy, createdAt } }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { type, orderId, number, total, items, itemCount } = content;
  const isCancelled = type === 'orderCancelled';
  const name = useAgent(sentBy)?.displayName ?? t('history.colleague');
  const title = t(isCancelled ? 'orders.numberCancelled' : 'orders.numbered', { number });
  const more =
    itemCount > items.length && t('orders.moreItems', { count: itemCount - items.length });

  return (
    <Tappable onPress={() => navigation.navigate('Order', { orderId })} style={styles.card}>
      <View style={styles.head}>
        <Icon
          of={isCancelled ? Ban : ClipboardList}
          size={18}
          color={isCancelled ? 'danger' : 'accent'}
        />
        <AppText variant="name" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="name" color={isCancelled ? 'muted' : 'accent'}>
          {useMoney().money(total)}
        </AppText>
      </View>
      <AppText variant="small" color="soft" numberOfLines={2}>
        {[...items.map(itemLine), more].filter(Boolean).join(', ')}
      </AppText>
      <AppText variant="caption" color="muted">
        {[name, timeOfDay(createdAt), t('orders.teamOnly')].join(' · ')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '84%',
    maxWidth: 420,
    marginVertical: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
