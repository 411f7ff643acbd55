import { getShiftInterval } from './shiftTime';
import { toEpochMinute } from './time';

/**
 * Locates `now`, a `{ date, time }`, among the chronological `pricedShifts`. Returns the shifts in
 * progress, the first one that has not started (or null), and the minutes until it starts.
 */
export function getShiftStatus(pricedShifts, now) {
  const nowMin = toEpochMinute(now.date, now.time);
  const currentShifts = pricedShifts.filter(({ shift }) => {
    const { startMin, endMin } = getShiftInterval(shift);
    return startMin <= nowMin && nowMin < endMin;
  });
  const nextShift = pricedShifts.find(({ shift }) => getShiftInterval(shift).startMin > nowMin);
  if (!nextShift) return { currentShifts, nextShift: null, minutesUntilStart: null };
  return {
    currentShifts,
    nextShift,
    minutesUntilStart: getShiftInterval(nextShift.shift).startMin - nowMin,
  };
}
