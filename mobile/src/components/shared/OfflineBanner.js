import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import Banner from '../Banner';

export default function OfflineBanner() {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);
  const isFocused = useIsFocused();
  return isOffline && isFocused ? (
    <Banner icon={WifiOff} text={t('common.offline')} style={styles.strip} />
  ) : null;
}

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });
