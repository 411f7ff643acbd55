import { getPayTerms } from './rates';
import { countNightMinutes } from './shiftPay';
import { getBreakInterval, getDayInterval, getDurationMinutes } from './shiftTime';
import { toTimeString } from './time';

/**
 * Returns the assumptions that affect the amount of a priced shift; the others are null.
 * - `breakRange`: the `{ start, end }` of the break, when it is set or the shift has night time.
 * - `overtimeThresholdMin`: when the shift has overtime or overrides the threshold.
 */
export function getPayAssumptions({ shift, workplace, pay }) {
  const terms = getPayTerms(shift, workplace);
  const shiftNightMin = countNightMinutes(getDayInterval(shift), terms);
  const isPartlyAtNight = shiftNightMin > 0 && shiftNightMin < getDurationMinutes(shift);
  const breakAffectsPay = shift.breakMin > 0 && terms.nightPercent > 0 && isPartlyAtNight;
  const thresholdAffectsPay =
    (terms.overtimePercent > 0 && pay.overtimeMin > 0) ||
    shift.overtimeThresholdOverrideMin !== null;

  const { startMin, endMin } = getBreakInterval(shift);
  return {
    breakRange:
      breakAffectsPay || shift.breakStart
        ? { start: toTimeString(startMin), end: toTimeString(endMin) }
        : null,
    overtimeThresholdMin: thresholdAffectsPay ? terms.overtimeThresholdMin : null,
  };
}
