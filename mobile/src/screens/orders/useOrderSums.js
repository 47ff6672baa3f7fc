import { useMoney } from '../../hooks/useMoney';
import { useTexts } from '../../i18n/texts';
import { useOrderSumsQuery } from '../../redux/endpoints/orders';

/** The count and total of a list's orders in words, the cancelled apart; '' if there are none. */
export function useOrderSums(filters) {
  const { t } = useTexts();
  const { money } = useMoney();
  const sums = useOrderSumsQuery(filters).currentData ?? {};
  return Object.entries(sums)
    .filter(([, { count }]) => count > 0)
    .map(([status, { count, total }]) => t(`orders.sums.${status}`, { count, total: money(total) }))
    .join(' · ');
}
