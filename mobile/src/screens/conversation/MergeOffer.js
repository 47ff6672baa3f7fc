import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { phoneForms } from '../../../../rules/phoneForms.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {
  useCustomersInfiniteQuery,
  useMergeCustomerMutation,
} from '../../redux/endpoints/customers';
import { space } from '../../theme/tokens';

/** For a WhatsApp chat from a number that another customer had first. Numbers do change hands. */
export default function MergeOffer({ customer, phone }) {
  const { t } = useTranslation();
  const { currentData: found } = useCustomersInfiniteQuery({ q: phone });
  const holder = found?.pages[0].items.find(({ phoneE164 }) =>
    phoneForms(phone).includes(phoneE164),
  );
  const [merge, { isLoading, error }] = useMergeCustomerMutation();
  const [isAsking, setIsAsking] = useState(false);
  if (!holder || holder.id === customer.id) return null;

  return (
    <Banner
      role="status"
      text={t('conversation.sameNumber', { name: holder.name })}
      style={styles.banner}
    >
      <Button kind="link" label={t('customer.merge')} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <ConfirmDialog
          title={t('conversation.samePerson')}
          text={t('customer.mergeText', { name: customer.name, survivor: holder.name })}
          confirmLabel={t('customer.merge')}
          busy={isLoading}
          error={error}
          onConfirm={() => merge({ id: customer.id, intoId: holder.id })}
          onCancel={() => setIsAsking(false)}
        />
      ) : null}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});
