import { useTranslation } from 'react-i18next';
import { confirmationFor } from '../../../../rules/confirmation.js';
import { useMoney } from '../../hooks/useMoney';
import { usePhone } from '../../hooks/usePhone';
import { useOrderSettingsQuery } from '../../redux/endpoints/orders';

/** The shop's confirmation `text`, its `query`, and `fill(order, limit)`, which writes one out. */
export function useConfirmation() {
  const { t } = useTranslation();
  const { money } = useMoney();
  const { phone } = usePhone();
  const query = useOrderSettingsQuery();
  const usual = t('confirmation.usual');
  const text = query.data?.confirmationText ?? usual;
  const moreItems = (count) => t('orders.moreItems', { count });

  return {
    query,
    usual,
    text,
    fill: (order, limit, from = text) =>
      confirmationFor(order, from, { money, phone, moreItems, limit }),
  };
}
