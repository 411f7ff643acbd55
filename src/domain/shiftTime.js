import { countMinutesUntil, MINUTES_PER_DAY, toEpochMinute, toMinuteOfDay } from './time';

/** Returns whether a shift or template ends on the day after it starts. */
export function isOvernight({ start, end, is24HourShift }) {
  return end < start || Boolean(is24HourShift);
}

/** Returns the minutes from start to end, including the break. */
export function getDurationMinutes({ start, end, is24HourShift }) {
  return is24HourShift ? MINUTES_PER_DAY : countMinutesUntil(start, end);
}

/** Returns the half-open interval of `shift` in epoch minutes, comparable across dates. */
export function getShiftInterval(shift) {
  const startMin = toEpochMinute(shift.date, shift.start);
  return { startMin, endMin: startMin + getDurationMinutes(shift) };
}

/** Returns the half-open interval of `shift` in minutes from midnight of its start date. */
export function getDayInterval(shift) {
  const startMin = toMinuteOfDay(shift.start);
  return { startMin, endMin: startMin + getDurationMinutes(shift) };
}

/**
 * Returns the half-open interval of the break in minutes from midnight of the start date.
 * Without `breakStart`, the break occupies the latest minutes of the shift.
 */
export function getBreakInterval(shift) {
  const dayInterval = getDayInterval(shift);
  const startMin = shift.breakStart
    ? dayInterval.startMin + countMinutesUntil(shift.start, shift.breakStart)
    : dayInterval.endMin - shift.breakMin;
  return { startMin, endMin: startMin + shift.breakMin };
}
