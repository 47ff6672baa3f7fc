import { useWatch } from 'react-hook-form';
import { fitsLimit } from '../../../../rules/money.js';
import { typedTotal } from '../../../../rules/orders.js';
import AppText from '../../components/AppText';
import InlineError from '../../components/shared/InlineError';
import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import Total from './Total';

/** The recipient's fields are mostly out of sight, so what they hold is said beside Save. */
function Destination({ control }) {
  const { t } = useTexts();
  const { name, phone, address } = useWatch({ control, name: 'recipient' });
  const place = [
    name.trim(),
    phone.trim() || t('customer.noPhone'),
    address.trim() || t('orders.noAddress'),
  ];
  return (
    <AppText variant="caption" color="soft" numberOfLines={2}>
      {t('orders.goesTo', { place: place.filter(Boolean).join(' · ').replace(/\s+/g, ' ') })}
    </AppText>
  );
}

export default function OrderSummary({ control }) {
  const { t } = useTexts();
  const { total, leftOut } = typedTotal(useWatch({ control, name: 'items' }), useMoney().currency);
  return (
    <>
      <InlineError error={!fitsLimit(total) && { code: 'total_too_large' }} />
      {leftOut.length > 0 ? (
        <AppText aria-live="polite" variant="caption" color="warning">
          {t('orders.leftOut', { count: leftOut.length, numbers: leftOut.join(', ') })}
        </AppText>
      ) : null}
      <Destination control={control} />
      <Total amount={total} />
    </>
  );
}
