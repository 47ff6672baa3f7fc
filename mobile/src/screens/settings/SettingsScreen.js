import { ScrollView, StyleSheet } from 'react-native';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useTabBarRoom } from '../../hooks/useTabBarRoom';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import InboxCard from './InboxCard';
import NotificationCards from '../notifications/NotificationCards';
import InstallCard from '../webApp/InstallCard';
import OrderSettingsCard from '../orders/OrderSettingsCard';
import AccountCard from './AccountCard';
import LanguageCard from './LanguageCard';
import ProfileHead from './ProfileHead';
import SignOutCard from './SignOutCard';

export default function SettingsScreen() {
  const { t } = useTexts();
  const paddingBottom = useTabBarRoom();
  return (
    <Screen>
      <Header title={t('tabs.Settings')} />
      <ScrollView contentContainerStyle={[styles.cards, { paddingBottom }]}>
        <ProfileHead />
        <InboxCard />
        <OrderSettingsCard />
        <NotificationCards />
        <InstallCard />
        <AccountCard />
        <LanguageCard />
        <SignOutCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg, padding: space.lg } });
