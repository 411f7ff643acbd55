import { useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getMonth } from '../../domain/date';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import { useToday } from '../../hooks/useClock';
import { exitMultiSelect, useCalendarStore } from '../../stores/calendarStore';
import { DayCard } from './DayCard';
import { MonthCard } from './MonthCard';
import { TemplatePickerCard } from './TemplatePickerCard';
import { useCalendarHeader } from './useCalendarHeader';

export function CalendarScreen() {
  const today = useToday();
  const focusedDate = useCalendarStore((state) => state.focusedDate) ?? today;
  const selectedDates = useCalendarStore((state) => state.selectedDates);
  const monthQuery = useCalendarMonth(getMonth(focusedDate));
  const headerProps = useCalendarHeader(focusedDate, selectedDates);
  useBackHandler(selectedDates !== null, exitMultiSelect);

  // The previous month stays on screen while another loads, and so must its day.
  const [displayedDate, setDisplayedDate] = useState(focusedDate);
  if (!monthQuery.isPlaceholderData && displayedDate !== focusedDate) setDisplayedDate(focusedDate);

  return (
    <Screen {...headerProps}>
      <QueryContent query={monthQuery}>
        {(calendarMonth) => (
          <ScreenScrollView hasFloatingAction>
            <MonthCard
              calendarMonth={calendarMonth}
              today={today}
              focusedDate={focusedDate}
              selectedDates={selectedDates}
            />
            {selectedDates ? (
              <TemplatePickerCard selectedDates={selectedDates} />
            ) : (
              <DayCard day={calendarMonth.days.find(({ date }) => date === displayedDate)} />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
