import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PAY_PART_COLORS } from '../constants/colors';
import { RADIUS } from '../constants/tokens';
import { PAY_PARTS } from '../domain/payTotals';

/**
 * A decorative horizontal bar. A segment is `{ amount, color, opacity? }`, with a theme colour
 * name.
 */
export function StackedBar({ segments }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ amount }) => amount > 0)
        .map(({ amount, color, opacity }, index) => (
          <View
            key={index}
            style={[styles.segment, { flexGrow: amount, backgroundColor: colors[color], opacity }]}
          />
        ))}
    </View>
  );
}

/** The share of each pay part in `totals`. */
export function PayBar({ totals }) {
  if (totals.total === 0) return null;
  return (
    <StackedBar
      segments={PAY_PARTS.map((part) => ({ amount: totals[part], color: PAY_PART_COLORS[part] }))}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { flexBasis: 3 },
});
