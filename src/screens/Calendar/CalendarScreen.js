import { useRef, useState } from 'react';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getMonth } from '../../domain/date';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import { useToday } from '../../hooks/useClock';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { exitMultiSelect, useCalendarStore } from '../../stores/calendarStore';
import { DayCard } from './DayCard';
import { MonthCard } from './MonthCard';
import { PinnedFooter } from './PinnedFooter';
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
  const hasFocusedMonth = monthQuery.isSuccess && !monthQuery.isPlaceholderData;
  if (hasFocusedMonth && displayedDate !== focusedDate) setDisplayedDate(focusedDate);

  const day = monthQuery.data?.days.find(({ date }) => date === displayedDate);

  const pinsTemplates = useIsShortScreen();
  const scrollViewRef = useRef(null);
  const footer = day && (
    <PinnedFooter
      day={day}
      selectedDates={selectedDates}
      onShowDay={() => scrollViewRef.current.scrollToEnd()}
    />
  );

  return (
    <Screen hasAdSlot {...headerProps} footer={pinsTemplates && footer}>
      <QueryContent query={monthQuery}>
        {(calendarMonth) => (
          <ScreenScrollView ref={scrollViewRef} hasBottomClearance>
            <MonthCard
              calendarMonth={calendarMonth}
              today={today}
              focusedDate={focusedDate}
              selectedDates={selectedDates}
            />
            {!selectedDates && <DayCard day={day} showsQuickAdd={!pinsTemplates} />}
            {selectedDates && !pinsTemplates && (
              <TemplatePickerCard selectedDates={selectedDates} />
            )}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
