import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon, title, hint, role, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.tile}>
        <Icon of={icon} size={30} color="accent" />
      </View>
      <AppText role={role} variant="heading" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" color="muted" centered>
          {hint}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.sm, paddingHorizontal: 40, paddingVertical: 56 },
  tile: {
    marginBottom: space.sm,
    padding: space.xl,
    borderRadius: radius.bar,
    backgroundColor: colors.wash,
  },
});
