import { useNavigation } from '@react-navigation/native';
import { itemLine } from '../../../../rules/orders.js';
import AppText from '../../components/AppText';
import { TableHead, TableRow } from '../../components/Table';
import { useAgent } from '../../hooks/useAgent';
import { useMoney } from '../../hooks/useMoney';
import { shortMoment } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useOpenedParams } from '../panes/ListScreen';
import OrderBadges from './OrderBadges';

const columnsIn = (t) => [
  { title: '#', width: 44 },
  { title: t('customer.title'), share: 3 },
  { title: t('tables.items'), share: 3 },
  { title: t('tables.saved'), width: 92 },
  { title: t('orders.total'), width: 130, isNumber: true },
  { title: t('status.title'), width: 150 },
];

export function OrdersTableHead() {
  return <TableHead columns={columnsIn(useTexts().t)} />;
}

export function OrdersTableRow({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { id, number, customer, source, status, dispatchedAt } = order;
  const total = useMoney().money(order.total);
  const creator = useAgent(order.createdBy)?.displayName;
  const items = order.items.map(itemLine).join(', ');
  const time = shortMoment(order.createdAt);
  const spoken = [
    ...[customer.name, total, t(`orders.sources.${source}`), t(`orders.statuses.${status}`)],
    ...[dispatchedAt && t('orders.marks.dispatched'), number && `#${number}`, time, creator, items],
  ];
  const who = (
    // A Vietnamese name ends with the part that tells people apart.
    <AppText variant="name" numberOfLines={2}>
      {customer.name}
    </AppText>
  );
  const saved = (
    <>
      <AppText variant="small" color="soft" numberOfLines={1}>
        {time}
      </AppText>
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {creator}
      </AppText>
    </>
  );
  const badges = <OrderBadges order={order} />;

  return (
    <TableRow
      aria-label={spoken.filter(Boolean).join(', ')}
      columns={columnsIn(t)}
      cells={[String(number ?? ''), who, items, saved, total, badges]}
      isChosen={useOpenedParams().orderId === id}
      onPress={() => navigation.navigate('Order', { orderId: id })}
    />
  );
}
