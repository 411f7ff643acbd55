import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FIXED_FONT_SCALE, SPACING } from '../../constants/tokens';
import { getWeekday } from '../../domain/date';
import { formatWeekday } from '../../formatters/date';
import { SecondaryText } from '../AppText';

/** Seven equal cells that extend into the padding of their card. */
export function WeekRow({ children, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      {children}
    </View>
  );
}

/** Hidden from screen readers, because each day cell announces its own weekday. */
export function WeekdayHeader({ days }) {
  const { t } = useTranslation();
  return (
    <WeekRow aria-hidden>
      {days.map(({ date }) => (
        <SecondaryText
          key={getWeekday(date)}
          variant="caption"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(getWeekday(date), t)}
        </SecondaryText>
      ))}
    </WeekRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
});
