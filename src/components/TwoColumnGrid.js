import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../constants/tokens';

// The screen margin and the card padding, on both sides.
const HORIZONTAL_INSETS = 4 * SPACING.lg;

/**
 * Lays out children in two columns, or in one when a column would be under `minColumnWidth` at the
 * text scale.
 */
export function TwoColumnGrid({
  minColumnWidth = 120,
  columnGap = SPACING.md,
  rowGap = columnGap,
  children,
}) {
  const { width, fontScale } = useWindowDimensions();
  const fitsTwoColumns = width - HORIZONTAL_INSETS - columnGap >= 2 * minColumnWidth * fontScale;
  const cellStyle = { width: fitsTwoColumns ? '50%' : '100%', paddingHorizontal: columnGap / 2 };

  return (
    <View style={[styles.grid, { rowGap, marginHorizontal: -columnGap / 2 }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
