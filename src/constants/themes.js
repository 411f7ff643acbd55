import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_VARIANTS } from './typography';

// Assigns every colour that Paper reads, because its defaults are purple.
function createTheme(baseTheme, colors) {
  const { surface, onSurface } = colors;
  return {
    ...baseTheme,
    fonts: TEXT_VARIANTS,
    colors: {
      ...colors,
      ...FIXED_COLORS,
      onSecondaryContainer: colors.secondary,
      onTertiaryContainer: colors.tertiary,
      onErrorContainer: colors.error,
      onBackground: onSurface,
      surfaceVariant: colors.neutralContainer,
      surfaceDisabled: `${onSurface}1F`,
      onSurfaceDisabled: `${onSurface}61`,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createTheme(MD3DarkTheme, DARK_COLORS),
};
