import { StyleSheet, View } from 'react-native';
import { useIsShort } from '../hooks/useIsShort';
import { sizes } from '../theme/tokens';

/** Two bars above a list. In a short window they share a line if they can, to leave the list room. */
export default function Pair({ children: [first, second] }) {
  const isShort = useIsShort();
  return (
    <View style={isShort && styles.line}>
      <View style={isShort && styles.half}>{first}</View>
      <View style={isShort && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  half: { flexBasis: sizes.half, flexGrow: 1 },
});
