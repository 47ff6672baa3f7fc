import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, glow, radius, sizes, space } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const TEXT_COLORS = { main: 'onAccent', danger: 'onAccent', plain: 'text', link: 'accent' };

/** `kind` is main, plain, danger or link. While `busy` it takes no second press. */
export default function Button({
  label,
  icon,
  kind = 'main',
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const isGlowing = kind === 'main' && !compact && !disabled;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        !compact && kind !== 'link' && styles.tall,
        isGlowing && glow,
        style,
      ]}
    >
      {busy ? <ActivityIndicator size={18} color={colors[TEXT_COLORS[kind]]} aria-hidden /> : null}
      {icon && !busy ? <Icon of={icon} size={18} color={TEXT_COLORS[kind]} /> : null}
      <AppText variant="name" font="bold" color={TEXT_COLORS[kind]} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
  },
  tall: { minHeight: sizes.field },
  label: { flexShrink: 1 },
  main: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  plain: { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.fieldBorder },
  link: { paddingHorizontal: space.sm },
});
