import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { mayReadReports } from '../../../../rules/permissions.js';
import Button from '../../components/Button';
import { useMay } from '../../hooks/useMay';
import { useTexts } from '../../i18n/texts';

export default function ReportsButton() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const isAllowed = useMay(mayReadReports);
  if (!isAllowed) return null;
  const open = () => navigation.navigate('Reports');
  return <Button kind="link" icon={ChartColumn} label={t('reports.title')} onPress={open} />;
}
