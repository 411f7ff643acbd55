// A statement is one pay period of one workplace:
// `{ key, workplace, period, pricedShifts, totals }`.
// A payday is every statement paid on one date: `{ paymentDate, statements, totals }`.
import { deduplicateById, groupBy, sortBy } from './collections';
import { getBoundingRange, isDateInRange } from './date';
import { hasRecurringPayday } from './paySchedule';
import { priceShifts, sumShiftPay } from './payTotals';

/** Builds the statement of `period` from `workplaceShifts`, which may extend beyond the period. */
export function buildStatement(workplace, period, workplaceShifts) {
  const periodShifts = workplaceShifts.filter((shift) => isDateInRange(shift.date, period));
  const pricedShifts = priceShifts(periodShifts, [workplace]);
  const key = `${workplace.id}/${period.startDate}`;
  return { key, workplace, period, pricedShifts, totals: sumShiftPay(pricedShifts) };
}

/** Builds the paydays of `workplacePeriods`, an array of `{ workplace, period }`, in date order. */
export function buildPaydays(workplacePeriods, shifts) {
  const shiftsByWorkplaceId = groupBy(shifts, (shift) => shift.workplaceId);
  const allStatements = workplacePeriods
    .map(({ workplace, period }) =>
      buildStatement(workplace, period, shiftsByWorkplaceId.get(workplace.id) ?? []),
    )
    .filter(({ workplace, totals }) => totals.shiftCount > 0 || hasRecurringPayday(workplace));

  const statementsByDate = groupBy(allStatements, ({ period }) => period.paymentDate);
  const paydays = [...statementsByDate].map(([paymentDate, statements]) => ({
    paymentDate,
    statements,
    totals: sumShiftPay(statements.flatMap((statement) => statement.pricedShifts)),
  }));
  return sortBy(paydays, (payday) => payday.paymentDate);
}

/** Returns the distinct workplaces that pay for at least one shift on `payday`. */
export function listPayingWorkplaces(payday) {
  return deduplicateById(listStatementsWithShifts([payday]).map(({ workplace }) => workplace));
}

/**
 * Returns the range that covers the `period` of each of `statements`, or null when there is none.
 */
export function getWorkRange(statements) {
  if (statements.length === 0) return null;
  return getBoundingRange(statements.flatMap(({ period }) => [period.startDate, period.endDate]));
}

export function listStatementsWithShifts(paydays) {
  return paydays
    .flatMap(({ statements }) => statements)
    .filter(({ totals }) => totals.shiftCount > 0);
}

/** Returns the priced shifts of `statements` in chronological order. */
export function listStatementShifts(statements) {
  return sortBy(
    statements.flatMap(({ pricedShifts }) => pricedShifts),
    ({ shift }) => shift.date + shift.start,
  );
}
