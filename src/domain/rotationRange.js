import {
  countDaysBetween,
  getClampedDate,
  getMonth,
  isEnterableDate,
  offsetDate,
  offsetMonth,
  splitDate,
} from './date';

const MAX_ROTATION_SHIFTS = 366;

/**
 * Returns the most days that the repeating `days` can run without exceeding MAX_ROTATION_SHIFTS.
 */
function getMaxDayCount(days) {
  const workingIndexes = days.flatMap((templateId, index) => (templateId === null ? [] : [index]));
  const wholeCycleCount = Math.floor(MAX_ROTATION_SHIFTS / workingIndexes.length);
  return (
    wholeCycleCount * days.length + workingIndexes[MAX_ROTATION_SHIFTS % workingIndexes.length]
  );
}

/**
 * Returns `{ range }` for applying `rotation` from `startDate`, or `{ errorCode }`. `lengthMode`
 * selects `cycleCount` or `endDate` as the limit. With `tooManyShifts`, `lastEndDate` and
 * `maxCycleCount` are the largest values that fit. The cost does not depend on the length.
 */
export function resolveRotationRange(rotation, { startDate, lengthMode, cycleCount, endDate }) {
  const usesCycles = lengthMode === 'cycleCount';
  if (usesCycles && !(Number.isInteger(cycleCount) && cycleCount >= 1))
    return { errorCode: 'cycleCount' };
  if (!usesCycles && endDate < startDate) return { errorCode: 'dateOrder' };

  const dayCount = usesCycles
    ? cycleCount * rotation.days.length
    : countDaysBetween(startDate, endDate) + 1;
  const maxDayCount = getMaxDayCount(rotation.days);
  if (dayCount > maxDayCount) {
    return {
      errorCode: 'tooManyShifts',
      lastEndDate: offsetDate(startDate, maxDayCount - 1),
      maxCycleCount: Math.floor(maxDayCount / rotation.days.length),
    };
  }

  const range = { startDate, endDate: offsetDate(startDate, dayCount - 1) };
  return isEnterableDate(startDate) && isEnterableDate(range.endDate)
    ? { range }
    : { errorCode: 'date' };
}

/** Returns the last date of `monthCount` months that begin on `startDate`. */
export function getEndOfMonthSpan(startDate, monthCount) {
  const previousDate = offsetDate(startDate, -1);
  // From the 1st, the day is 0, which selects the end of the month.
  return getClampedDate(
    offsetMonth(getMonth(previousDate), monthCount),
    splitDate(startDate).day - 1,
  );
}
