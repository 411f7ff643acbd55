// Finds pay periods by their payment date, the inverse of `getPayPeriod`.
import { hasEqualFields, sortBy } from './collections';
import { isDateInRange, offsetDate } from './date';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';

// The longest run of bank holidays: April 27 to May 6, 2019.
const MAX_ADJUSTMENT_DAYS = 10;
const MAX_PERIOD_DAYS = { monthly: 31, semimonthly: 31, weekly: 7, daily: 1 };

const PAY_RULE_FIELDS = {
  monthly: ['closingDay', 'payMonthOffset', 'payDay'],
  semimonthly: ['semiClosing1', 'semiPay1', 'semiClosing2', 'semiPay2'],
  weekly: ['weekStartDay', 'weeklyPayDay'],
  daily: ['dailyPayDelayDays'],
};

/** Returns an upper bound on the days from a period's end to its unadjusted payday. */
function getMaxPaymentDelayDays({ payRule, payMonthOffset, dailyPayDelayDays }) {
  if (payRule === 'daily') return dailyPayDelayDays;
  if (payRule === 'monthly') return (payMonthOffset + 1) * MAX_PERIOD_DAYS.monthly;
  return MAX_PERIOD_DAYS[payRule];
}

/** Returns the periods whose `paymentDate` is in `paymentRange`, ordered by `startDate`. */
export function listPeriodsPaidInRange(workplace, paymentRange) {
  const lookbackDays = getMaxPaymentDelayDays(workplace) + MAX_ADJUSTMENT_DAYS;
  const lastStartDate = offsetDate(paymentRange.endDate, MAX_ADJUSTMENT_DAYS);
  const periods = [];
  let period = getPayPeriod(workplace, offsetDate(paymentRange.startDate, -lookbackDays));
  while (period.startDate <= lastStartDate) {
    if (isDateInRange(period.paymentDate, paymentRange)) periods.push(period);
    period = getNextPayPeriod(workplace, period);
  }
  return periods;
}

/** Returns the first `periodCount` periods paid on or after `today`, ordered by `paymentDate`. */
export function listUpcomingPeriods(workplace, today, periodCount) {
  const searchDays = periodCount * MAX_PERIOD_DAYS[workplace.payRule] + 2 * MAX_ADJUSTMENT_DAYS;
  const paymentRange = { startDate: today, endDate: offsetDate(today, searchDays) };
  const periods = listPeriodsPaidInRange(workplace, paymentRange);
  return sortBy(periods, (period) => period.paymentDate).slice(0, periodCount);
}

/** Returns the distinct periods that contain the ascending `dates`. */
export function listPeriodsContainingDates(workplace, dates) {
  const periods = [];
  for (const date of dates) {
    const isInLastPeriod = periods.length > 0 && date <= periods.at(-1).endDate;
    if (!isInLastPeriod) periods.push(getPayPeriod(workplace, date));
  }
  return periods;
}

/** Returns whether a period without shifts still has a payday. */
export function hasRecurringPayday(workplace) {
  return !workplace.archived && workplace.payRule !== 'daily';
}

/** Returns whether two versions of a workplace agree on every field that their pay rule reads. */
export function hasEqualPaySchedule(firstWorkplace, secondWorkplace) {
  const fieldNames = ['payRule', 'paydayAdjustment', ...PAY_RULE_FIELDS[firstWorkplace.payRule]];
  return hasEqualFields(firstWorkplace, secondWorkplace, fieldNames);
}

/** Adds `paymentDate` to each of the chronological `pricedShifts`, calculating each period once. */
export function attachPaymentDates(pricedShifts) {
  const periodsByWorkplace = new Map();
  return pricedShifts.map((pricedShift) => {
    const { shift, workplace } = pricedShift;
    const lastPeriod = periodsByWorkplace.get(workplace);
    const period =
      lastPeriod && shift.date <= lastPeriod.endDate
        ? lastPeriod
        : getPayPeriod(workplace, shift.date);
    periodsByWorkplace.set(workplace, period);
    return { ...pricedShift, paymentDate: period.paymentDate };
  });
}
