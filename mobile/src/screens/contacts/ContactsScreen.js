import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';

export default function ContactsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('tabs.Contacts')} />
      <EmptyState icon={Users} title={t('contacts.empty')} />
    </Screen>
  );
}
