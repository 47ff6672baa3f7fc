import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import { space } from '../../theme/tokens';
import OrderRow from '../orders/OrderRow';
import { useOrderSums } from '../orders/useOrderSums';
import Section from './Section';

/** The orders that `query` lists for a customer, under their count and sum. */
export default function OrdersSection({ customerId, query }) {
  const { t } = useTexts();
  const sums = useOrderSums({ customerId });
  const head = sums && (
    <AppText variant="label" color="accent" style={styles.sums}>
      {sums}
    </AppText>
  );

  return (
    <Section title={t('tabs.Orders')} query={query} empty={t('orders.empty')} head={head}>
      {rowsOf(query.currentData).map((order) => (
        <OrderRow
          key={order.id}
          order={order}
          title={order.items.map(({ name }) => name).join(', ')}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ sums: { paddingHorizontal: space.lg, paddingTop: space.md } });
