import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

// With less window width per option at the text scale, words would break, so the options stack.
const MIN_SEGMENT_WIDTH = 88;

/**
 * Selects one of `options`, each `{ value, label }`. Labels wrap; Paper's segments truncate them.
 */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > 1 && width / options.length < MIN_SEGMENT_WIDTH * fontScale;
  const dividerStyle = {
    borderColor: colors.outline,
    [isStacked ? 'borderTopWidth' : 'borderLeftWidth']: 1,
  };
  return (
    <View
      role="radiogroup"
      style={[
        styles.control,
        !isStacked && styles.row,
        { borderColor: colors.outline, backgroundColor: colors.surface },
      ]}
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
              !isStacked && layoutStyles.fill,
              index > 0 && dividerStyle,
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
  row: { flexDirection: 'row' },
  control: { borderWidth: 1, borderRadius: RADIUS.hero, overflow: 'hidden' },
  // The control's border completes the minimum touch height.
  segment: { minHeight: 46, justifyContent: 'center', padding: SPACING.xs },
});
