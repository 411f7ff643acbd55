import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** Selects one of `options`, each `{ value, label }`. Labels wrap; Paper's segments truncate them. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      style={[styles.control, { borderColor: colors.outline, backgroundColor: colors.surface }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <AppText
              variant={isSelected ? 'labelLarge' : 'bodyMedium'}
              color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
              style={layoutStyles.centeredText}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  // The control's border completes the minimum touch height.
  segment: { flex: 1, minHeight: 46, justifyContent: 'center', padding: SPACING.xs },
});
