import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  /** Places two children at opposite ends, and on separate lines when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  /** Keeps the second child of a `splitRow` at the right edge after it wraps. */
  trailing: { marginLeft: 'auto' },
  /** Extends a row to the edges of its card, so that press feedback spans the card's width. */
  fullCardWidth: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg },
  /** Slightly under one seventh, so that rounding cannot wrap the seventh cell of a row. */
  weekColumn: { width: '14.27%' },
  /** A footer's main button beside a summary. */
  footerButton: { minWidth: '34%', maxWidth: '58%' },
  listContent: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
