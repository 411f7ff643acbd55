import { WORKPLACE_COLORS } from '../domain/workplace';
import { DARK_COLORS, FIXED_COLORS, HERO_GRADIENTS, LIGHT_COLORS, TINT_ALPHA } from './colors';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'secondary', 'tertiary', 'night', 'error', 'neutral'];
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', ...TONES];
const SURFACES = ['surface', 'background', 'pageGradientStart'];

const THEME_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  // A tag uses its tone; a notice uses plain text and a primary button.
  ...TONES.flatMap((tone) =>
    [tone, 'onSurface', 'primary'].map((textColor) => [textColor, `${tone}Container`]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondary', 'secondary'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** Returns the channels of a hexadecimal colour, each from 0 to 1. */
function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(color, hexAlpha, backgroundColor) {
  const [alpha] = parseChannels(hexAlpha);
  const backgroundChannels = parseChannels(backgroundColor);
  return parseChannels(color).map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  it.each(THEME_PAIRS)('has readable %s on %s', (textColor, surface) => {
    expect(getContrast(colors[textColor], parseChannels(colors[surface]))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  it.each(Object.values(WORKPLACE_COLORS))(
    'has readable text on a shift label tinted %s',
    (color) => {
      expect(
        getContrast(colors.onSurface, blendChannels(color, TINT_ALPHA.shiftLabel, colors.surface)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(['onSurfaceVariant', 'primary', 'error'])(
    'has readable %s on a selected day',
    (textColor) => {
      expect(
        getContrast(
          colors[textColor],
          blendChannels(colors.primary, TINT_ALPHA.selection, colors.surface),
        ),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

it.each([...Object.values(HERO_GRADIENTS).flat(), ...Object.values(WORKPLACE_COLORS)])(
  'has readable white text on %s',
  (color) => {
    expect(getContrast(FIXED_COLORS.onHero, parseChannels(color))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  },
);
