import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../redux/connection';
import Banner from '../Banner';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const isFocused = useIsFocused();
  return isOffline && isFocused ? (
    <Banner icon={WifiOff} text={t('common.offline')} style={styles.strip} />
  ) : null;
}

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });
