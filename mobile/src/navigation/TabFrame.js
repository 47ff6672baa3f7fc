import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import TabBar from './TabBar';

/**
 * The tabs' screens with their bar. The navigator's own frame would put a rail before them by moving
 * them, and a browser scrolls whatever is moved back to its top.
 */
export default function TabFrame({ state, navigation, children }) {
  const isRail = useIsWide();
  const bar = <TabBar {...{ state, navigation, isRail }} />;
  return (
    <View style={styles.frame}>
      {isRail ? bar : null}
      {children}
      {isRail ? null : bar}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: 'row' } });
