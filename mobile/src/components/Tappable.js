import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is. */
export default function Tappable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
