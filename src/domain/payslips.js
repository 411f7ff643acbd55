import { isDateInRange, offsetDate } from './date';

export function isShiftInPayslip(shift, payslip) {
  return shift.workplaceId === payslip.workplaceId && isDateInRange(shift.date, payslip);
}

/**
 * Returns the first part of `range` that none of the chronological `payslips` covers, or null.
 * After a change of pay schedule, a stored payslip can cover part of a new period.
 */
export function findUncoveredRange(range, payslips) {
  let { startDate } = range;
  for (const payslip of payslips) {
    if (payslip.startDate > range.endDate) break;
    if (payslip.startDate > startDate)
      return { startDate, endDate: offsetDate(payslip.startDate, -1) };
    if (payslip.endDate >= startDate) startDate = offsetDate(payslip.endDate, 1);
  }
  return startDate <= range.endDate ? { startDate, endDate: range.endDate } : null;
}
