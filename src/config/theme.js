import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  adaptNavigationTheme,
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { darkColors, lightColors } from './colors';

export const SCREEN_PADDING = 20;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;

// [fontSize, lineHeight, fontWeight]
const TYPE_SCALE = {
  displayMedium: [46, 52, '700'],
  displaySmall: [32, 38, '700'],
  headlineMedium: [28, 36, '700'],
  headlineSmall: [22, 28, '700'],
  titleLarge: [20, 26, '700'],
  titleMedium: [18, 24, '700'],
  titleSmall: [16, 22, '700'],
  bodyLarge: [16, 22, '400'],
  bodyMedium: [15, 21, '400'],
  bodySmall: [13, 18, '400'],
  labelLarge: [16, 22, '500'],
  labelMedium: [14, 20, '700'],
  labelSmall: [12, 16, '500'],
  // Nested in a numeral, whose line height it must not override.
  unit: [16, undefined, '400'],
};

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(TYPE_SCALE).map(
      ([variant, [fontSize, lineHeight, fontWeight]]) => [
        variant,
        { ...MD3LightTheme.fonts.default, fontSize, lineHeight, fontWeight },
      ],
    ),
  ),
});

const materialLight = { ...MD3LightTheme, fonts, colors: lightColors };
const materialDark = { ...MD3DarkTheme, fonts, colors: darkColors };
const navigationThemes = adaptNavigationTheme({
  reactNavigationLight: DefaultTheme,
  reactNavigationDark: DarkTheme,
  materialLight,
  materialDark,
});

export const THEMES = {
  light: { paper: materialLight, navigation: navigationThemes.LightTheme },
  dark: { paper: materialDark, navigation: navigationThemes.DarkTheme },
};
