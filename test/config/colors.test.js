import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { processColor } from 'react-native';
import { THEMES } from '../../src/config/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['primary', 'success', 'warning', 'error'];
const PAGE_TEXTS = ['text', 'secondaryText', ...TONES];
const HEADER_TEXTS = ['onHeader', 'headerSecondaryText'];

// [the layers of a background from the bottom up, the text colours used on it]
const TEXTS_BY_BACKGROUND = [
  [['background'], [...PAGE_TEXTS, 'onSurfaceDisabled']],
  [['card'], PAGE_TEXTS],
  [['sheet'], PAGE_TEXTS],
  // A list card while it is pressed.
  [['divider'], ['text', 'secondaryText']],
  [['tabBar'], ['primary', 'secondaryText']],
  [['primary'], ['onPrimary']],
  [['surfaceDisabled'], ['onSurfaceDisabled']],
  [['inverseSurface'], ['inverseOnSurface']],
  [['headerAccent'], ['onHeaderAccent']],
  [['header'], HEADER_TEXTS],
  [['header', 'headerDecoration'], HEADER_TEXTS],
  [['header', 'headerTile'], HEADER_TEXTS],
  [['header', 'headerDecoration', 'headerTile'], HEADER_TEXTS],
  ...TONES.map(tone => [[`${tone}Container`], [tone]]),
];
const PAIRS = TEXTS_BY_BACKGROUND.flatMap(([layers, textTokens]) =>
  textTokens.map(textToken => [textToken, layers]),
);

/** Returns `[alpha, red, green, blue]`, each from 0 to 1. */
function parseColor(color) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(processColor(color));
  return [...bytes].map(byte => byte / 255);
}

function compositeColor(backgroundChannels, color) {
  const [alpha, ...channels] = parseColor(color);
  return channels.map(
    (channel, index) =>
      alpha * channel + (1 - alpha) * backgroundChannels[index],
  );
}

/** The relative luminance, as WCAG 2.2 defines it, of stacked `layerColors`. */
function computeLuminance(layerColors) {
  const [red, green, blue] = layerColors
    .reduce(compositeColor, [0, 0, 0])
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, backgroundColors) {
  const ratio =
    (computeLuminance([...backgroundColors, textColor]) + 0.05) /
    (computeLuminance(backgroundColors) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function flattenColors({ elevation, ...colors }) {
  return { ...colors, ...elevation };
}

function isNeutral(color) {
  const [, ...channels] = parseColor(color);
  return new Set(channels).size === 1;
}

test('the contrast formula gives 4.54 for #767676 on white', () => {
  expect(computeContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', MD3LightTheme],
  ['dark', MD3DarkTheme],
])('the %s theme', (scheme, paperTheme) => {
  const colors = flattenColors(THEMES[scheme].paper.colors);
  const defaultColors = flattenColors(paperTheme.colors);

  test.each(PAIRS)('gives %s on %j a contrast of 4.5', (textToken, layers) => {
    const ratio = computeContrastRatio(
      colors[textToken],
      layers.map(token => colors[token]),
    );

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('sets every colour role of Paper', () => {
    expect(Object.keys(defaultColors).filter(role => !colors[role])).toEqual(
      [],
    );
  });

  test('keeps no tinted default colour of Paper', () => {
    const defaultValues = Object.values(defaultColors)
      .filter(color => !isNeutral(color))
      .map(processColor);

    expect(
      Object.keys(colors).filter(token =>
        defaultValues.includes(processColor(colors[token])),
      ),
    ).toEqual([]);
  });
});
