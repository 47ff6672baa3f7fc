import { StyleSheet, Text } from 'react-native';
import { faces, type } from '../theme/fonts';
import { colors } from '../theme/tokens';

// The largest type is large already, and a long total must still fit across a phone.
const MOST_GROWTH = { display: 1.3 };

/** All text. `variant` is a key of `type`, `color` of `colors` and `face` of `faces`. */
export default function AppText({
  variant = 'body',
  color = 'text',
  face,
  centered,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...props}
      style={[variants[variant], inks[color], families[face], centered && styles.centered, style]}
    />
  );
}

// In a browser these become classes, where plain objects would be set anew on every text.
const sheetOf = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { [property]: value }])),
  );

const variants = StyleSheet.create(type);
const inks = sheetOf('color', colors);
const families = sheetOf('fontFamily', faces);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
