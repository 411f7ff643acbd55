import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/tokens';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

/** The bottom padding that keeps scrolled content visible above the button. */
export const FLOATING_ACTION_CLEARANCE = 88;

export function FloatingAction({ label, onPress }) {
  const { colors } = useTheme();
  // On a short screen, a labelled button would cover the figures behind it.
  const isCompact = useIsShortScreen();
  return (
    <FAB
      icon="plus"
      label={isCompact ? undefined : label}
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
