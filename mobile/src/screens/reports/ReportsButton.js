import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { mayReadReports } from '../../../../rules/permissions.js';
import Button from '../../components/Button';
import { useMay } from '../../hooks/useMay';

export default function ReportsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllowed = useMay(mayReadReports);
  if (!isAllowed) return null;
  const open = () => navigation.navigate('Reports');
  return <Button kind="link" icon={ChartColumn} label={t('reports.title')} onPress={open} />;
}
