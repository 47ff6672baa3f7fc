import History from 'lucide-react-native/icons/rotate-ccw';
import { memo, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { usePhone } from '../../hooks/usePhone';
import { useTexts } from '../../i18n/texts';
import { useLastRecipientQuery } from '../../redux/endpoints/orders';
import { space } from '../../theme/tokens';
import { typedRecipient } from './orderValues';

function LastAddress({ form: { control, getValues, setValue }, customer }) {
  const { t } = useTexts();
  const { country } = usePhone();
  const last = useLastRecipientQuery(customer.id).currentData?.recipient;
  const address = useWatch({ control, name: 'recipient.address' });

  // The form may have opened on a chat's row, which does not have the customer's address.
  useEffect(() => {
    if (customer.address && !getValues('recipient.address'))
      setValue('recipient.address', customer.address);
  }, [customer.address, getValues, setValue]);

  function take() {
    for (const [name, text] of Object.entries(typedRecipient(last, country))) {
      if (text) setValue(`recipient.${name}`, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return last && last.address !== address ? (
    <Row icon={History} label={t('orders.useLastAddress')} detail={last.address} onPress={take} />
  ) : null;
}

/** Where an order goes. With the `customer`, where their last one went is offered. */
function RecipientFields({ form, customer }) {
  const { t } = useTexts();
  const { control } = form;
  return (
    <>
      <Card title={t('orders.recipient')}>
        {customer ? <LastAddress form={form} customer={customer} /> : null}
        <View style={styles.fields}>
          <TextField
            control={control}
            name="recipient.name"
            label={t('customer.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="recipient.phone"
            label={t('customer.phone')}
            inputMode="tel"
            autoComplete="off"
          />
          <TextField
            multiline
            control={control}
            name="recipient.address"
            label={t('customer.address')}
            autoComplete="off"
          />
        </View>
      </Card>
      <TextField multiline control={control} name="deliveryNote" label={t('orders.deliveryNote')} />
    </>
  );
}

export default memo(RecipientFields);

const styles = StyleSheet.create({ fields: { gap: space.md, padding: space.md } });
