import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { mayMerge } from '../../../../rules/permissions.js';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import InlineError from '../../components/shared/InlineError';
import { useMay } from '../../hooks/useMay';
import { usePhone } from '../../hooks/usePhone';
import { useTexts } from '../../i18n/texts';
import { useSaveCustomerMutation } from '../../redux/endpoints/customers';
import { toastShown } from '../../redux/toast';
import { space } from '../../theme/tokens';
import MergeQuestion from './MergeQuestion';

/** Gives a customer a number. It asks before replacing one, and offers to merge if it is another's. */
export default function SavePhoneRow({ customer, phoneE164, onSaved }) {
  const { t } = useTexts();
  const dispatch = useDispatch();

  const { phone } = usePhone();
  const [saveCustomer, { isLoading, error, reset }] = useSaveCustomerMutation();
  const [isAsking, setIsAsking] = useState(false);
  const words = { phone: phone(phoneE164), name: customer.name, former: phone(customer.phoneE164) };
  const holder = error?.code === 'phone_taken' && { id: error.customerId, name: error.name };
  const offersMerge = useMay(mayMerge, customer) && holder;

  function done() {
    dispatch(toastShown(t('customer.phoneSaved')));
    onSaved();
  }

  async function save() {
    setIsAsking(false);
    if ((await saveCustomer({ id: customer.id, phone: phoneE164 })).data) done();
  }

  return (
    <>
      <Row
        icon={Phone}
        label={t('customer.savePhone', words)}
        disabled={isLoading}
        onPress={customer.phoneE164 ? () => setIsAsking(true) : save}
      />
      <InlineError
        isAlone
        error={holder ? !offersMerge && { message: t('customer.askLead', holder) } : error}
        style={styles.error}
      />
      {isAsking ? (
        <ConfirmDialog
          title={t('customer.replacePhoneTitle')}
          text={t('customer.replacePhoneText', words)}
          confirmLabel={t('customer.replacePhone')}
          onConfirm={save}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
      {offersMerge ? (
        <MergeQuestion customer={customer} survivor={holder} onMerged={done} onCancel={reset} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: space.lg } });
