import { create } from 'zustand';
import { isEnterableDate } from '../domain/date';

export const useCalendarStore = create(() => ({
  // Selects the displayed month and day. Null follows today.
  focusedDate: null,
  // The dates of multi-select mode. Null outside that mode.
  selectedDates: null,
}));

export function focusDate(focusedDate) {
  if (focusedDate === null || isEnterableDate(focusedDate))
    useCalendarStore.setState({ focusedDate });
}

export function enterMultiSelect() {
  useCalendarStore.setState({ selectedDates: [] });
}

/** Toggles `date`, entering multi-select mode if necessary. */
export function toggleSelectedDate(date) {
  if (!isEnterableDate(date)) return;
  const dates = useCalendarStore.getState().selectedDates ?? [];
  const selectedDates = dates.includes(date)
    ? dates.filter((otherDate) => otherDate !== date)
    : [...dates, date];
  useCalendarStore.setState({ selectedDates });
}

export function deselectDates(dates) {
  useCalendarStore.setState(({ selectedDates }) => ({
    selectedDates: selectedDates && selectedDates.filter((date) => !dates.includes(date)),
  }));
}

export function exitMultiSelect() {
  useCalendarStore.setState({ selectedDates: null });
}
