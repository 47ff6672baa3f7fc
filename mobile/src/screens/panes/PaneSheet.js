import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import { useTexts } from '../../i18n/texts';
import { colors, radius, space } from '../../theme/tokens';
import PaneStack from './PaneStack';

/** A pane under the chat, which stays readable above it. Lowered, it keeps what was typed. */
export default function PaneSheet({ isLowered, onLower, ...stack }) {
  const { t } = useTexts();
  return (
    <View
      role="complementary"
      aria-label={t('panes.details')}
      style={[styles.sheet, !isLowered && styles.raised]}
    >
      <Tappable aria-expanded={!isLowered} onPress={() => onLower(!isLowered)} style={styles.grip}>
        <Icon of={isLowered ? ChevronUp : ChevronDown} size={18} color="accent" />
        <AppText variant="label" color="accent">
          {t(isLowered ? 'panes.raise' : 'panes.lower')}
        </AppText>
      </Tappable>
      <View style={isLowered ? styles.hidden : styles.content}>
        <PaneStack {...stack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.tabBar,
  },
  // When the keyboard leaves little room, the chat gives up all of its own first.
  raised: { flexBasis: 460, flexGrow: 0.3, flexShrink: 1 },
  grip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  content: { flex: 1 },
  hidden: { display: 'none' },
});
