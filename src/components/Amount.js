import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, SPACING } from '../constants/tokens';
import { formatYen } from '../formatters/yen';
import { AppText, SecondaryText } from './AppText';

/** The one large figure of a card. */
export function LargeAmount({ amount }) {
  return (
    <AppText variant="displayMedium" color="secondary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
      {formatYen(amount)}
    </AppText>
  );
}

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
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
        {detail ? <SecondaryText> {detail}</SecondaryText> : null}
      </AppText>
      <AppText variant={valueVariant} color={valueColor} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  label: { flex: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
