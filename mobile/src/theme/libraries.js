import { DarkTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin has no path for this one, and would bundle every component.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes';
import { fonts } from './fonts';
import { colors } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.incoming,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accent,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.tabBar,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};
