import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row, { SwitchRow } from '../../components/Row';
import { useCopy } from '../../hooks/useCopy';
import { usePhone } from '../../hooks/usePhone';
import { useToastOnError } from '../../hooks/useToastOnError';
import { dateAndTime } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useMarkDispatchedMutation } from '../../redux/endpoints/orders';

/** Where an order goes, and whether it has gone. */
export default function RecipientCard({ order }) {
  const { t } = useTexts();
  const copyText = useCopy();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);
  const toastOnError = useToastOnError();
  const [mark, { isLoading }] = useMarkDispatchedMutation();
  const { id: orderId, recipient, dispatchedAt } = order;
  const { name, address } = recipient;
  const phone = usePhone().phone(recipient.phoneE164);
  const isActive = order.status === 'active';

  const copy = () => copyText([name, phone, address].filter(Boolean).join('\n'));

  return (
    <Card
      title={t('orders.recipient')}
      action={<Button kind="link" icon={Copy} label={t('orders.copyRecipient')} onPress={copy} />}
    >
      <Row
        label={[name, phone || t('customer.noPhone'), address ?? t('orders.noAddress')].join('\n')}
      />
      {isActive && !dispatchedAt ? (
        <Row
          opens
          icon={Pencil}
          label={t('orders.correct')}
          onPress={() => navigation.navigate('CorrectOrder', { orderId })}
        />
      ) : null}
      {isActive || dispatchedAt ? (
        <SwitchRow
          icon={Truck}
          label={t('orders.marks.dispatched')}
          detail={dispatchedAt && dateAndTime(dispatchedAt)}
          value={Boolean(dispatchedAt)}
          disabled={isOffline || isLoading}
          onChange={(dispatched) => toastOnError(mark({ ids: [orderId], dispatched }))}
        />
      ) : null}
    </Card>
  );
}
