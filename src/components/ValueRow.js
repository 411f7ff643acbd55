import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { AppText, SecondaryText } from './AppText';
import { layoutStyles } from './layoutStyles';

/** A `label`, its optional `detail` such as a formula, and the right-aligned `value` text. */
export function ValueRow({
  label,
  detail,
  value,
  variant = 'bodyMedium',
  color,
  valueColor = color,
  valueVariant = variant,
}) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant={variant} color={color} style={layoutStyles.shrink}>
          {label}
        </AppText>
        {detail ? <SecondaryText style={layoutStyles.shrink}>{detail}</SecondaryText> : null}
      </View>
      <AppText variant={valueVariant} color={valueColor} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  value: { maxWidth: '65%', textAlign: 'right' },
});
