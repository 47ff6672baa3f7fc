import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fitsLimit } from '../../../../rules/money.js';
import { typedTotal } from '../../../../rules/orders.js';
import AppText from '../../components/AppText';
import InlineError from '../../components/shared/InlineError';
import { useMoney } from '../../hooks/useMoney';
import Total from './Total';

export default function LiveTotal({ control }) {
  const { t } = useTranslation();
  const { total, leftOut } = typedTotal(useWatch({ control, name: 'items' }), useMoney().currency);
  return (
    <>
      <InlineError error={!fitsLimit(total) && { code: 'total_too_large' }} />
      {leftOut.length > 0 ? (
        <AppText aria-live="polite" variant="caption" color="warning">
          {t('orders.leftOut', { count: leftOut.length, numbers: leftOut.join(', ') })}
        </AppText>
      ) : null}
      <Total amount={total} />
    </>
  );
}
