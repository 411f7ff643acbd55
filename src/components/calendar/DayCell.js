import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TINT_ALPHA } from '../../constants/colors';
import { MAX_FIXED_FONT_SCALE, RADIUS } from '../../constants/tokens';
import { getWeekday, splitDate } from '../../domain/date';
import { getHolidayNames, SATURDAY, SUNDAY } from '../../domain/holidays';
import { formatDayDescription } from '../../formatters/calendarDay';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { DayShifts } from './DayShifts';

function getNumberColor(date, { isToday, isOutsideMonth }) {
  if (isToday) return 'onPrimary';
  if (isOutsideMonth) return 'onSurfaceVariant';
  if (getWeekday(date) === SUNDAY || getHolidayNames(date)) return 'error';
  return getWeekday(date) === SATURDAY ? 'primary' : 'onSurface';
}

function CornerBadge({ icon, color, backgroundColor, style }) {
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <AppIcon name={icon} size={10} color={color} />
    </View>
  );
}

/** One of `buildCalendarDays`; a checkbox when `isCheckable`. Both callbacks receive the date. */
export const DayCell = memo(function DayCell({
  day,
  isToday,
  isOutsideMonth,
  isSelected,
  isCheckable,
  onPress,
  onLongPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stateProps = isCheckable
    ? { role: 'checkbox', 'aria-checked': isSelected }
    : { role: 'button', 'aria-selected': isSelected };

  return (
    <Pressable
      {...stateProps}
      aria-label={formatDayDescription(day, isToday, t)}
      onPress={() => onPress(day.date)}
      onLongPress={onLongPress && (() => onLongPress(day.date))}
      style={({ pressed }) => [
        styles.cell,
        pressed && { backgroundColor: colors.primaryContainer },
      ]}
    >
      {isSelected && (
        <View
          style={[
            styles.selection,
            { borderColor: colors.primary, backgroundColor: colors.primary + TINT_ALPHA.selection },
          ]}
        />
      )}
      <View style={[styles.number, { backgroundColor: isToday ? colors.primary : 'transparent' }]}>
        <AppText
          variant={isToday ? 'labelLarge' : 'bodyMedium'}
          color={getNumberColor(day.date, { isToday, isOutsideMonth })}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={isOutsideMonth && styles.outsideNumber}
        >
          {splitDate(day.date).day}
        </AppText>
      </View>
      <DayShifts day={day} isCondensed={isOutsideMonth} />
      {day.payday && (
        <CornerBadge
          icon="currency-jpy"
          color="onSecondary"
          backgroundColor={colors.secondary}
          style={styles.paydayBadge}
        />
      )}
      {isCheckable && isSelected && (
        <CornerBadge
          icon="check-bold"
          color="onPrimary"
          backgroundColor={colors.primary}
          style={styles.checkBadge}
        />
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: 58,
    paddingHorizontal: 1.5,
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: RADIUS.control,
  },
  selection: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 1,
    left: 0,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    overflow: 'hidden',
  },
  outsideNumber: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -3,
    width: 14,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  paydayBadge: { right: -2 },
  checkBadge: { left: -2 },
});
