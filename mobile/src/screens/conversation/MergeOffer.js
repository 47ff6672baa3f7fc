import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { phoneForms } from '../../../../rules/phoneForms.js';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useTexts } from '../../i18n/texts';
import { useCustomersInfiniteQuery } from '../../redux/endpoints/customers';
import { space } from '../../theme/tokens';
import MergeQuestion from '../customer/MergeQuestion';

/** For a WhatsApp chat from a number that another customer had first. Numbers do change hands. */
export default function MergeOffer({ customer, phone }) {
  const { t } = useTexts();
  const { currentData: found } = useCustomersInfiniteQuery({ q: phone });
  const holder = found?.pages[0].items.find(({ phoneE164 }) =>
    phoneForms(phone).includes(phoneE164),
  );
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  if (!holder || holder.id === customer.id) return null;

  return (
    <Banner
      role="status"
      text={t('conversation.sameNumber', { name: holder.name })}
      style={styles.banner}
    >
      <Button kind="link" label={t('customer.merge')} onPress={() => setIsAsking(true)} />
      {isAsking ? (
        <MergeQuestion
          title={t('conversation.samePerson')}
          customer={customer}
          survivor={holder}
          onMerged={close}
          onCancel={close}
        />
      ) : null}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});
