import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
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

function createStyleSheet(tokens, createStyle) {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries(tokens).map(([name, token]) => [name, createStyle(token)]),
    ),
  );
}

// Text is the most frequent element, so its styles are created once.
function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    fonts,
    colors,
    fontStyles: createStyleSheet(fonts, font => ({ ...font })),
    textColorStyles: createStyleSheet(
      { ...colors, elevation: undefined },
      color => ({ color }),
    ),
  };
}

const materialLight = createPaperTheme(MD3LightTheme, lightColors);
const materialDark = createPaperTheme(MD3DarkTheme, darkColors);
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
