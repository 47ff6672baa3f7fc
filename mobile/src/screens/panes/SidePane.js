import { StyleSheet, View } from 'react-native';
import AboveKeyboard from '../../components/AboveKeyboard';
import { useIsWide } from '../../hooks/useIsWide';
import { useTexts } from '../../i18n/texts';
import { colors } from '../../theme/tokens';
import PaneStack from './PaneStack';

/** The pane at the right of a desk. Other props are `PaneStack`'s. */
export default function SidePane({ isHidden, ...stack }) {
  const { t } = useTexts();
  const isWide = useIsWide();
  return (
    <View
      role="complementary"
      aria-label={t('panes.details')}
      style={[isWide ? styles.pane : styles.alone, isHidden && styles.hidden]}
    >
      <AboveKeyboard>
        <PaneStack {...stack} />
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  alone: { flex: 1 },
  pane: {
    width: '28%',
    minWidth: 350,
    maxWidth: 460,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});
