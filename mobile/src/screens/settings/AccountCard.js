import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { useTexts } from '../../i18n/texts';

const ROWS = [
  { screen: 'Profile', icon: User, label: 'account.profile' },
  { screen: 'ChangePassword', icon: Lock, label: 'account.changePassword' },
  { screen: 'TwoStep', icon: ShieldCheck, label: 'twoStep.title' },
  { screen: 'Devices', icon: MonitorSmartphone, label: 'devices.title' },
];

export default function AccountCard() {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Card title={t('account.title')}>
      {ROWS.map(({ screen, icon, label }) => (
        <Row
          key={screen}
          opens
          icon={icon}
          label={t(label)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
}
