import { useSelector } from 'react-redux';
import { showMoney } from '../../../rules/money.js';
import { useTexts } from '../i18n/texts';
import { selectOrganization } from '../redux/session';

/** Amounts in the organization's currency, and points, as the app's language writes them. */
export function useMoney() {
  const { language } = useTexts().i18n;
  const currency = useSelector(selectOrganization)?.currency;
  return {
    currency,
    money: (amount) => (currency ? showMoney(amount, currency, language) : ''),
    signed: (points) => `${points > 0 ? '+' : ''}${new Intl.NumberFormat(language).format(points)}`,
  };
}
