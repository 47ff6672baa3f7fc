import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import CountBadge from '../../components/CountBadge';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { useForYou } from './useForYou';

export default function ForYouButton() {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { badge } = useForYou();

  return (
    <Tappable
      aria-label={badge ? t('forYou.withCount', { amount: badge }) : t('forYou.title')}
      onPress={() => navigation.navigate('ForYou')}
      style={styles.button}
    >
      <Icon of={Bell} />
      {badge ? <CountBadge count={badge} style={styles.badge} /> : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: { position: 'absolute', top: 0, right: 0 },
});
