import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/tokens';

/** A row of a tab's list, drawn as a card of its own. */
export default function ListCard({ highlighted, children }) {
  return <View style={[styles.card, highlighted && styles.highlighted]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.wash },
});
