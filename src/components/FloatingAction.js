import { StyleSheet, useWindowDimensions } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';
import { SPACING } from '../constants/tokens';

/** The bottom padding that keeps scrolled content visible above the button. */
export const FLOATING_ACTION_CLEARANCE = 88;
// On a shorter screen, a labelled button would cover the figures behind it.
const MIN_HEIGHT_FOR_LABEL = 600;

export function FloatingAction({ label, onPress }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_LABEL;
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
