import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/tokens';
import { useBottomInset } from '../hooks/useBottomInset';

/** A bar at the bottom of a stack screen that stays above the keyboard. */
export function ScreenFooter({ onLayout, children }) {
  const { colors } = useTheme();
  const bottom = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={onLayout}
        style={[
          styles.footer,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
            paddingBottom: bottom + SPACING.md,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
  },
});
