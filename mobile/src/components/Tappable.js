import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';

// The web's Pressable knows only a button's keys, and leaves a link's Enter to an anchor we lack.
const MISSED_KEY = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** Anything that can be pressed: large enough for a thumb, and dimmed while it is. */
export default function Tappable({ style, disabled, role = 'button', ...props }) {
  function pressByKey(event) {
    if (disabled || event.key !== MISSED_KEY[role] || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) props.onPress?.(event);
  }

  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onKeyDown={pressByKey}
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
