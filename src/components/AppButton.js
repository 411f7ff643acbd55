import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { ICON_SIZE, RADIUS, SPACING } from '../constants/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  contained: { backgroundColor: 'primary', textColor: 'onPrimary', padding: 20 },
  tonal: {
    backgroundColor: 'primaryContainer',
    textColor: 'onPrimaryContainer',
    padding: SPACING.lg,
  },
  text: { textColor: 'primary', padding: SPACING.md },
  destructive: { textColor: 'error', padding: SPACING.md },
};

/** A button whose label wraps at large text sizes, where Paper's Button truncates it. */
export function AppButton({
  label,
  icon,
  variant = 'text',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { backgroundColor, textColor, padding } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[backgroundColor], paddingHorizontal: padding },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator size={ICON_SIZE.sm} color={colors[textColor]} aria-hidden />}
      {icon && !isLoading && <AppIcon name={icon} size={ICON_SIZE.md} color={textColor} />}
      <AppText
        variant={variant === 'contained' ? 'titleSmall' : 'labelLarge'}
        color={textColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    borderRadius: RADIUS.hero,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.4 },
});
