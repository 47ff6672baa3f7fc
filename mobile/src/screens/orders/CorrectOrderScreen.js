import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { correctionForm } from '../../../../rules/orders.js';
import RecordForm from '../../components/shared/RecordForm';
import RecordLoader from '../../components/shared/RecordLoader';
import { usePhone } from '../../hooks/usePhone';
import { following, useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { useOrderQuery, useSaveOrderMutation } from '../../redux/endpoints/orders';
import { asRequest, typedRecipient } from './orderValues';
import RecipientFields from './RecipientFields';

function Correction({ order, onSaved }) {
  const { t } = useTexts();
  const { country } = usePhone();
  const [saveOrder] = useSaveOrderMutation();
  const stored = order.recipient ?? order.customer;
  const form = useForm({
    resolver: zodResolver(correctionForm(country)),
    ...following({
      recipient: typedRecipient(stored, country),
      deliveryNote: order.deliveryNote ?? '',
    }),
  });
  const saving = useSaveRecord(form, {
    id: order.id,
    newPhoneIn: ({ recipient }) => recipient.phoneE164 !== stored.phoneE164 && recipient.phoneE164,
    save: ({ recipient, ...body }) =>
      saveOrder({ ...body, recipient: recipient && asRequest(recipient) }).unwrap(),
    onSaved,
  });

  return (
    <RecordForm title={t('orders.correct')} subtitle={order.customer.name} saving={saving}>
      <RecipientFields form={form} />
    </RecordForm>
  );
}

export default function CorrectOrderScreen({ navigation, route }) {
  const { t } = useTexts();
  const { orderId } = route.params;
  const query = useOrderQuery(orderId);
  const leave = () => (route.path ? navigation.popTo('Order', { orderId }) : navigation.goBack());
  return (
    <RecordLoader title={t('orders.correct')} query={query} id={orderId} listedIn="orders">
      {(order) => <Correction order={order} onSaved={leave} />}
    </RecordLoader>
  );
}
