import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DISPATCHED } from '../../../../rules/orders.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row, { SwitchRow } from '../../components/Row';
import InlineError from '../../components/shared/InlineError';
import Sheet from '../../components/Sheet';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import { useCourierExport } from './useCourierExport';
import { useOrderSums } from './useOrderSums';

const FORMATS = { xlsx: FileSpreadsheet, csv: FileText, slips: Printer };
const MAX_LISTED = 20;

function Incomplete({ orders, onClose }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const lacking = orders.filter(({ recipient }) => !recipient.phoneE164 || !recipient.address);
  if (lacking.length === 0) return null;

  function open({ id: orderId, dispatchedAt, status }) {
    onClose();
    navigation.navigate(status === 'active' && !dispatchedAt ? 'CorrectOrder' : 'Order', {
      orderId,
    });
  }

  return (
    <>
      <Banner
        icon={TriangleAlert}
        text={t('courier.incomplete', { count: lacking.length })}
        style={styles.banner}
      />
      {lacking.slice(0, MAX_LISTED).map((order) => {
        const { name, phoneE164, address } = order.recipient;
        const lacks = [!phoneE164 && t('customer.noPhone'), !address && t('orders.noAddress')];
        return (
          <Row
            key={order.id}
            opens
            label={`#${order.number} ${name}`}
            detail={lacks.filter(Boolean).join(' · ')}
            onPress={() => open(order)}
          />
        );
      })}
    </>
  );
}

/** Hands the listed orders to the courier. Cancelled ones go only when they are what is listed. */
export default function ExportSheet({ filters: listed, onClose }) {
  const { t } = useTexts();
  const filters = { ...listed, status: listed.status ?? 'active' };
  const sums = useOrderSums(filters);
  const { query, orders, isWhole, unmarkedCount, run, running, error } = useCourierExport(
    filters,
    onClose,
  );
  // One day's orders, or those that wait, are for the courier; a longer list is for the books.
  const isOneDay = Boolean(filters.from) && filters.from === filters.to;
  const [marks, setMarks] = useState(filters.dispatched === false || isOneDay);
  const goneCount = filters.dispatched ? 0 : orders.filter((order) => order.dispatchedAt).length;
  const waiting = t(query.currentData ? 'courier.nothing' : 'common.loading');

  const footer = (
    <>
      <InlineError
        error={error ?? query.error}
        isAlone
        onRetry={error ? undefined : query.refetch}
      />
      {Object.entries(FORMATS).map(([format, icon]) => (
        <Button
          key={format}
          compact
          kind={format === 'xlsx' ? 'main' : 'plain'}
          icon={icon}
          label={t(`courier.formats.${format}`)}
          busy={running === format}
          disabled={orders.length === 0 || running !== null || (format === 'slips' && !isWhole)}
          onPress={() => run(format, marks)}
        />
      ))}
    </>
  );

  return (
    <Sheet title={t('courier.title')} onClose={onClose} footer={footer}>
      <View style={styles.words}>
        <AppText variant="name">{orders.length > 0 ? sums : waiting}</AppText>
        {listed.status ? null : (
          <AppText variant="caption" color="muted">
            {t('courier.withoutCancelled')}
          </AppText>
        )}
        {goneCount > 0 ? (
          <AppText variant="caption" color="warning">
            {t('courier.alreadyGone', { count: goneCount })}
          </AppText>
        ) : null}
        {isWhole ? null : (
          <AppText variant="caption" color="warning">
            {t('courier.tooMany', { limit: MAX_DISPATCHED })}
          </AppText>
        )}
      </View>
      {isWhole && unmarkedCount > 0 ? (
        <SwitchRow
          icon={Truck}
          label={t('courier.mark', { count: unmarkedCount })}
          value={marks}
          onChange={setMarks}
        />
      ) : null}
      <Incomplete orders={orders} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  banner: { marginHorizontal: space.lg },
});
