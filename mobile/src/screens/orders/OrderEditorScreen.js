import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fitsLimit } from '../../../../rules/money.js';
import { orderForm, typedTotal } from '../../../../rules/orders.js';
import RecordForm from '../../components/shared/RecordForm';
import InlineError from '../../components/shared/InlineError';
import TextField from '../../components/TextField';
import { useMoney } from '../../hooks/useMoney';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useSaveOrderMutation } from '../../redux/endpoints/orders';
import { useCustomerQuery } from '../../redux/endpoints/customers';
import ItemFields, { BLANK_ITEM } from './ItemFields';
import Total from './Total';

function LiveTotal({ control, currency }) {
  const total = typedTotal(useWatch({ control, name: 'items' }), currency);
  return (
    <>
      <InlineError error={!fitsLimit(total) && { code: 'total_too_large' }} />
      <Total amount={total} />
    </>
  );
}

export default function OrderEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { customerId, conversationId } = route.params;
  const { currency } = useMoney();
  const customer = useCustomerQuery(customerId).currentData;
  const [saveOrder] = useSaveOrderMutation();
  const form = useForm({
    resolver: zodResolver(orderForm(currency)),
    defaultValues: { items: [BLANK_ITEM], deliveryNote: '' },
  });

  function leave() {
    if (!conversationId) return navigation.popTo('Customer', { customerId });
    // Opened by its address, the editor has no conversation under it to go back to.
    if (route.path) navigation.popTo('Conversation', { conversationId });
    else navigation.goBack();
  }

  const saving = useSaveRecord(form, {
    save: (body) => saveOrder({ ...body, customerId, conversationId }).unwrap(),
    savedText: t('orders.saved'),
    onSaved: leave,
  });

  return (
    <RecordForm
      title={t(conversationId ? 'orders.new' : 'orders.record')}
      subtitle={customer?.name}
      saving={saving}
      summary={<LiveTotal control={form.control} currency={currency} />}
    >
      <ItemFields form={form} currency={currency} />
      <TextField
        multiline
        control={form.control}
        name="deliveryNote"
        label={t('orders.deliveryNote')}
      />
    </RecordForm>
  );
}
