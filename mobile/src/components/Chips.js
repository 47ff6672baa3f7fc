import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

export function Chip({ label, icon, chosen, ...props }) {
  const color = chosen ? 'onAccent' : 'muted';
  return (
    <Tappable {...props} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon ? <Icon of={icon} size={15} color={color} /> : null}
        <AppText
          variant="label"
          font={chosen ? 'bold' : undefined}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** One choice among `options`, each `{value, label}`. */
export function ChipChoice({ label, options, value, onChange, wrap }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, wrap && styles.wrap]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A strip of chips that scrolls sideways. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.row, styles.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  gutter: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  target: { maxWidth: '100%' },
  label: { flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
});
