import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../constants/tokens';
import { Separator } from './Separator';

export function getSegmentPosition(index, items) {
  return { isFirst: index === 0, isLast: index === items.length - 1 };
}

/** One row of a virtualized list. Consecutive segments appear as a single card. */
export function CardSegment({ isFirst, isLast, style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
