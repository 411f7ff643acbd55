import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FIXED_COLORS, TINT_ALPHA } from '../../constants/colors';
import { MAX_FIXED_FONT_SCALE } from '../../constants/tokens';
import { DAYS_PER_WEEK } from '../../domain/date';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';

export const SHIFT_LABEL_HEIGHT = 20;

const FONT_SIZE = 10;
const DOT_WIDTH = 6;
// The screen margins and the grid's padding inside its card.
const GRID_INSETS = 48;
const CELL_INSETS = 3;

/** A full-width character is one em wide; others average 0.6 em. */
function estimateTextWidth(text) {
  return [...text].reduce(
    (width, character) => width + (character > '\u2E7F' ? 1 : 0.6) * FONT_SIZE,
    0,
  );
}

/** A shift in a grid cell: tinted with the workplace's `color`, or filled when `isFilled`. */
export function ShiftLabel({ text, color, isFilled, hasDot = true }) {
  const { width } = useWindowDimensions();
  const labelWidth = (width - GRID_INSETS) / DAYS_PER_WEEK - CELL_INSETS;
  const hasWidthForDot = estimateTextWidth(text) + DOT_WIDTH <= labelWidth;

  return (
    <View
      style={[styles.label, { backgroundColor: isFilled ? color : color + TINT_ALPHA.shiftLabel }]}
    >
      {hasDot && hasWidthForDot && (
        <ColorDot color={isFilled ? FIXED_COLORS.onHero : color} size={DOT_WIDTH - 1} />
      )}
      <AppText
        variant="labelSmall"
        color={isFilled ? 'onHero' : 'onSurface'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    minHeight: SHIFT_LABEL_HEIGHT,
    paddingVertical: 2,
    borderRadius: 6,
  },
  text: { flexShrink: 1, fontSize: FONT_SIZE, lineHeight: 13, textAlign: 'center' },
});
