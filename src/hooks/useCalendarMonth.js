import { loadCalendarMonth } from '../services/calendarDayService';
import { usePreferences } from './usePreferences';
import { useScreenQuery } from './useServiceQuery';

export function useCalendarMonth(month) {
  const { firstDayOfWeek } = usePreferences().settings;
  return useScreenQuery('calendarMonth', loadCalendarMonth, { month, firstDayOfWeek });
}
