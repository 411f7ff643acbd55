import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_VARIANTS } from './typography';

// Assigns every colour that Paper reads, because its defaults are purple. PaperProvider merges in
// the other defaults; importing its base themes would add all of Paper to the bundle.
function createTheme(colors, isDark) {
  const { surface, onSurface } = colors;
  return {
    dark: isDark,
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
  light: createTheme(LIGHT_COLORS, false),
  dark: createTheme(DARK_COLORS, true),
};
