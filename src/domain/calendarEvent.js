import { offsetDate } from './date';
import { isOvernight } from './shiftTime';
import { toInstant } from './time';

export function buildCalendarEvent(shift, workplace) {
  const endDate = isOvernight(shift) ? offsetDate(shift.date, 1) : shift.date;
  return {
    title: workplace.name,
    notes: shift.note,
    startDate: toInstant(shift.date, shift.start),
    endDate: toInstant(endDate, shift.end),
  };
}
