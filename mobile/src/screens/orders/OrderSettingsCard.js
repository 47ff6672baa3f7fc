import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { useMay } from '../../hooks/useMay';
import { useTexts } from '../../i18n/texts';

export default function OrderSettingsCard() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const isAllowed = useMay(mayManageInbox);
  if (!isAllowed) return null;

  return (
    <Card title={t('tabs.Orders')}>
      <Row
        opens
        icon={ClipboardCheck}
        label={t('confirmation.title')}
        onPress={() => navigation.navigate('OrderConfirmation')}
      />
    </Card>
  );
}
