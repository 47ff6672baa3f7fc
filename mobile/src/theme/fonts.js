import { Platform } from 'react-native';

const family = (name) => Platform.select({ web: `${name}, sans-serif`, default: name });

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

// Lines are half as tall again as their letters, so stacked Thai and Khmer marks are not cut.
const style = (fontSize, font) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.5),
  fontFamily: fonts[font],
});

export const type = {
  display: style(28, 'bold'),
  title: style(20, 'bold'),
  heading: style(17, 'bold'),
  message: style(16, 'regular'),
  body: style(15, 'regular'),
  name: style(15, 'semibold'),
  small: style(13, 'regular'),
  label: style(13, 'semibold'),
  caption: style(12, 'regular'),
  tiny: style(11, 'medium'),
};

/** Khmer's dense letters need more room than Latin ones to be read as easily. */
export const khmerType = Object.fromEntries(
  Object.entries(type).map(([variant, { fontSize, fontFamily }]) => [
    variant,
    { ...style(Math.round(fontSize * 1.15)), fontFamily },
  ]),
);

/** A browser cuts a one-line field to its line, which at the font's own height shows Ấ as Â. */
export const oneLineInput = Platform.select({ web: { lineHeight: 28 }, default: {} });
