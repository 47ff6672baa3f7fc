import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';

export default function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('tabs.Orders')} />
      <EmptyState icon={ClipboardList} title={t('orders.empty')} />
    </Screen>
  );
}
