import { Platform, StyleSheet, Text } from 'react-native';
import { fonts, khmerType, type } from '../theme/fonts';
import { colors } from '../theme/tokens';

// The largest type is large already, and a long total must still fit across a phone.
const MAX_GROWTH = { display: 1.3 };

const KHMER = /[\u1780-\u17ff]/;
const hasKhmer = (words) =>
  typeof words === 'string' ? KHMER.test(words) : Array.isArray(words) && words.some(hasKhmer);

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
        styles.text,
        (hasKhmer(props.children) ? khmerVariants : variants)[variant],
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
const khmerVariants = StyleSheet.create(khmerType);
const textColors = sheetOf('color', colors);
const families = sheetOf('fontFamily', fonts);
const styles = StyleSheet.create({
  // A phone breaks a word that is too long for its place; a browser would let it run out.
  text: Platform.select({ web: { maxWidth: '100%' }, default: {} }),
  centered: { textAlign: 'center' },
});
