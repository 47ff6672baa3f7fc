import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';

export default function BoardScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('tabs.Board')} />
      <EmptyState icon={Trophy} title={t('board.emptyMonth')} />
    </Screen>
  );
}
