import { StyleSheet, Text } from 'react-native';
import { fonts, type } from '../theme/fonts';
import { colors } from '../theme/tokens';

// The largest type is large already, and a long total must still fit across a phone.
const MAX_GROWTH = { display: 1.3 };

/** All text. `variant` is a key of `type`, `color` of `colors` and `font` of `fonts`. */
export default function AppText({
  variant = 'body',
  color = 'text',
  font,
  centered,
  style,
  ...props
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...props}
      style={[
        variants[variant],
        textColors[color],
        families[font],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

// In a browser these become classes, where plain objects would be set anew on every text.
const sheetOf = (property, values) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, { [property]: value }])),
  );

const variants = StyleSheet.create(type);
const textColors = sheetOf('color', colors);
const families = sheetOf('fontFamily', fonts);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
