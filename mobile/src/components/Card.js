import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/tokens';
import AppText from './AppText';

/** A group of rows, under an optional `title` with an `action` beside it. */
export default function Card({ title, action, style, children }) {
  return (
    <View style={styles.group}>
      {title ? (
        <View style={styles.head}>
          <AppText role="heading" aria-level={2} variant="label" color="muted">
            {title}
          </AppText>
          {action}
        </View>
      ) : null}
      <View style={[styles.card, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.xs,
  },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
