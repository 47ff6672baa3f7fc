import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { totalOf } from '../../../../rules/orders.js';
import { mayCancelOrder } from '../../../../rules/permissions.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import InlineError from '../../components/shared/InlineError';
import RecordLoader from '../../components/shared/RecordLoader';
import Row from '../../components/Row';
import { useAgent } from '../../hooks/useAgent';
import { useMay } from '../../hooks/useMay';
import { useMoney } from '../../hooks/useMoney';
import { dateAndTime } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useOrderQuery } from '../../redux/endpoints/orders';
import { space } from '../../theme/tokens';
import CancelOrder from './CancelOrder';
import OrderBadges from './OrderBadges';
import RecipientCard from './RecipientCard';
import Total from './Total';

function History({ order }) {
  const { t } = useTexts();
  const { signed } = useMoney();
  const creator = useAgent(order.createdBy)?.displayName ?? '…';
  const canceller = useAgent(order.cancelledBy)?.displayName ?? '…';
  const isCancelled = order.status === 'cancelled';

  return (
    <Card>
      <Row
        icon={CircleCheck}
        label={t('orders.createdBy', { name: creator })}
        detail={dateAndTime(order.createdAt)}
      />
      {isCancelled ? (
        <Row
          icon={Ban}
          danger
          label={t('orders.cancelledBy', { name: canceller })}
          detail={dateAndTime(order.cancelledAt)}
        />
      ) : null}
      <Row
        icon={Trophy}
        label={t('orders.points')}
        detail={isCancelled ? t('orders.pointsRemoved') : null}
      >
        <AppText variant="name" color={isCancelled ? 'muted' : 'accent'}>
          {signed(order.points)}
        </AppText>
      </Row>
    </Card>
  );
}

const OrderDetail = memo(function OrderDetail({ order, error, onRetry }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { money } = useMoney();

  const { number, customerId, conversationId } = order;
  const copy = { customerId, conversationId: conversationId ?? undefined, copyOf: order.id };
  const mayCancel = useMay(mayCancelOrder, order) && order.status === 'active';

  return (
    <FormScreen
      header={<Header back title={number ? t('orders.numbered', { number }) : t('orders.title')} />}
      footer={mayCancel ? <CancelOrder order={order} /> : null}
    >
      <InlineError error={error} onRetry={onRetry} />
      <Card style={styles.padded}>
        <OrderBadges order={order} />
        <Total amount={order.total} />
      </Card>
      {order.recipient ? <RecipientCard order={order} /> : null}
      <Card>
        <Row
          opens
          icon={User}
          label={order.customer.name}
          onPress={() => navigation.navigate('Customer', { customerId })}
        />
        {conversationId ? (
          <Row
            opens
            icon={MessageCircle}
            label={t('orders.openChat')}
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        ) : null}
      </Card>
      <Card title={t('orders.items')}>
        {order.items.map((item, at) => (
          <Row key={at} label={item.name} detail={`${item.qty} × ${money(item.unitPrice)}`}>
            <AppText color="soft">{money(totalOf([item]))}</AppText>
          </Row>
        ))}
        <Row
          opens
          icon={CopyPlus}
          label={t('orders.copy')}
          onPress={() => navigation.navigate('OrderEditor', copy)}
        />
      </Card>
      {order.deliveryNote ? (
        <Card title={t('orders.deliveryNote')} style={styles.padded}>
          <AppText selectable>{order.deliveryNote}</AppText>
        </Card>
      ) : null}
      <History order={order} />
    </FormScreen>
  );
});

export default function OrderScreen({ route }) {
  const { t } = useTexts();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  return (
    <RecordLoader title={t('orders.title')} query={query} id={orderId} listedIn="orders">
      {(order) => <OrderDetail order={order} error={query.error} onRetry={query.refetch} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({ padded: { gap: space.sm, padding: space.lg } });
