import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { colors, sizes } from '../theme/tokens';
import { usePaneAround } from './paneContext';
import OfflineBanner from './shared/OfflineBanner';

/** The page under every screen: clear of the status bar, and one readable column unless `wide`. */
export default function Screen({ wide, children }) {
  const { top, left, right } = useSafeAreaInsets();
  // A browser keeps the other tabs in the page, where the Tab key must not reach them.
  const isBehind = !useIsFocused();
  const isInPane = usePaneAround() !== null;
  const isTab = useNavigation().getState()?.type === 'tab';
  const isBesideRail = useIsWide() && isTab;
  const room = { paddingTop: top, paddingLeft: isBesideRail ? 0 : left, paddingRight: right };
  return (
    <View inert={isBehind} style={[styles.page, room]}>
      {isInPane ? null : <OfflineBanner />}
      <View style={[styles.content, !wide && styles.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: sizes.column, alignSelf: 'center' },
});
