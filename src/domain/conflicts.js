// An overlap is two shifts that share a minute. A conflict is an overlap at one workplace.
import { groupBy, sortBy } from './collections';
import { getBoundingRange, offsetDate, toEpochDay } from './date';
import { getShiftInterval } from './shiftTime';
import { getOverlapMinutes } from './time';

/** Returns the start dates of every shift that can overlap a shift on one of `dates`. */
export function getOverlapSearchRange(dates) {
  const { startDate, endDate } = getBoundingRange(dates);
  return { startDate: offsetDate(startDate, -1), endDate: offsetDate(endDate, 1) };
}

function hasOverlap(firstShift, secondShift) {
  return getOverlapMinutes(getShiftInterval(firstShift), getShiftInterval(secondShift)) > 0;
}

/** Returns one conflicting `[earlierShift, laterShift]` pair among `shifts`, or null. */
export function findConflict(shifts) {
  for (const workplaceShifts of groupBy(shifts, (shift) => shift.workplaceId).values()) {
    const sortedShifts = sortBy(workplaceShifts, (shift) => shift.date + shift.start);
    for (let index = 1; index < sortedShifts.length; index += 1) {
      const pair = [sortedShifts[index - 1], sortedShifts[index]];
      if (hasOverlap(...pair)) return pair;
    }
  }
  return null;
}

/** Indexes shifts by start date, so that an overlap lookup reads three days of shifts. */
export function createShiftIndex(initialShifts) {
  const shiftsByEpochDay = groupBy(initialShifts, (shift) => toEpochDay(shift.date));

  function getDayShifts(epochDay) {
    return shiftsByEpochDay.get(epochDay) ?? [];
  }

  function addShift(shift) {
    const epochDay = toEpochDay(shift.date);
    shiftsByEpochDay.set(epochDay, [...getDayShifts(epochDay), shift]);
  }

  function findOverlappingShifts(shift) {
    const epochDay = toEpochDay(shift.date);
    return [epochDay - 1, epochDay, epochDay + 1]
      .flatMap(getDayShifts)
      .filter((otherShift) => otherShift.id !== shift.id && hasOverlap(shift, otherShift));
  }

  return { addShift, findOverlappingShifts };
}
