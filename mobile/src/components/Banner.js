import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** A notice in one of the `tones`. Children are its actions. */
export default function Banner({ text, icon, tone = 'orange', role = 'alert', style, children }) {
  const { fill, text: color } = tones[tone];
  return (
    <View role={role} style={[styles.banner, { backgroundColor: fill }, style]}>
      {icon ? <Icon of={icon} size={18} color={color} /> : null}
      <AppText variant="small" style={[styles.text, { color }]}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: space.sm },
});
