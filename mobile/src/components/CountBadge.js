import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme/tokens';
import AppText from './AppText';

export default function CountBadge({ count, style }) {
  return (
    <AppText
      aria-hidden
      variant="tiny"
      font="bold"
      color="onAccent"
      centered
      maxFontSizeMultiplier={1.3}
      style={[styles.badge, style]}
    >
      {count > 99 ? '99+' : count}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 1.5,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
