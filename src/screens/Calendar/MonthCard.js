import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayCell } from '../../components/calendar/DayCell';
import { WeekdayHeader, WeekRow } from '../../components/calendar/WeekRow';
import { Card } from '../../components/Card';
import { PeriodStepper } from '../../components/PeriodStepper';
import { SPACING } from '../../constants/tokens';
import { splitIntoChunks } from '../../domain/collections';
import { DAYS_PER_WEEK, getMonth, offsetMonth } from '../../domain/date';
import { formatMonth } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatDuration } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';
import { playHaptic } from '../../hooks/feedback';
import { focusDate, toggleSelectedDate } from '../../stores/calendarStore';
import { SwipeArea } from './SwipeArea';

function handleLongPress(date) {
  playHaptic();
  toggleSelectedDate(date);
}

function formatMonthTotals({ shiftCount, paidMin, total }, t) {
  if (shiftCount === 0) return t('calendar.noShifts');
  return joinDetails(
    t('shift.count', { count: shiftCount }),
    formatDuration(paidMin, t),
    formatYen(total),
  );
}

export function MonthCard({ calendarMonth, today, focusedDate, selectedDates }) {
  const { t } = useTranslation();
  const { month, days, totals } = calendarMonth;
  const weeks = splitIntoChunks(days, DAYS_PER_WEEK);
  const isMultiSelect = selectedDates !== null;

  function stepMonth(monthCount) {
    const nextMonth = offsetMonth(getMonth(focusedDate), monthCount);
    focusDate(nextMonth === getMonth(today) ? null : `${nextMonth}-01`);
  }

  // Cells are keyed by position, so that a month change updates them instead of remounting them.
  function renderDay(day, columnIndex) {
    return (
      <DayCell
        key={columnIndex}
        day={day}
        isToday={day.date === today}
        isOutsideMonth={getMonth(day.date) !== month}
        isCheckable={isMultiSelect}
        isSelected={isMultiSelect ? selectedDates.includes(day.date) : day.date === focusedDate}
        onPress={isMultiSelect ? toggleSelectedDate : focusDate}
        onLongPress={handleLongPress}
      />
    );
  }

  return (
    <Card gap={SPACING.sm} style={styles.card}>
      <PeriodStepper
        title={formatMonth(month, t)}
        subtitle={formatMonthTotals(totals, t)}
        previous={{ label: t('date.previousMonth'), onPress: () => stepMonth(-1) }}
        next={{ label: t('date.nextMonth'), onPress: () => stepMonth(1) }}
        style={styles.stepper}
      />
      <SwipeArea onSwipe={stepMonth}>
        <WeekdayHeader days={weeks[0]} />
        {weeks.map((week, rowIndex) => (
          <WeekRow key={rowIndex}>{week.map(renderDay)}</WeekRow>
        ))}
      </SwipeArea>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  stepper: { marginHorizontal: -SPACING.md },
});
