import { Text, useTheme } from 'react-native-paper';

/** Paper's Text. `variant` is a key of `TEXT_VARIANTS` and `color` a theme colour name. */
export function AppText({ variant = 'bodyMedium', color = 'onSurface', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps} />;
}

export function SecondaryText(textProps) {
  return <AppText variant="bodySmall" color="onSurfaceVariant" {...textProps} />;
}
