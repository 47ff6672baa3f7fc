import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Card from '../../components/Card';
import Row from '../../components/Row';
import { useMay } from '../../hooks/useMay';

export default function OrderSettingsCard() {
  const { t } = useTranslation();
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
