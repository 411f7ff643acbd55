import { listShiftDates, listShiftsInRange } from '../database/shiftRepository';
import { getBoundingRange } from '../domain/date';
import { buildPaydays, getWorkRange } from '../domain/paydays';
import {
  hasRecurringPayday,
  listPeriodsContainingDates,
  listPeriodsPaidInRange,
  listUpcomingPeriods,
} from '../domain/paySchedule';

// This many distinct dates span more than two months, which always include a workplace's next two
// paydays with shifts.
const SHIFT_DATE_LIMIT = 64;

/** Reads the paydays of `workplaces` in `paymentRange`, and only the shifts that they pay. */
export async function readPaydays(connection, workplaces, paymentRange) {
  const workplacePeriods = workplaces.flatMap((workplace) =>
    listPeriodsPaidInRange(workplace, paymentRange).map((period) => ({ workplace, period })),
  );
  if (workplacePeriods.length === 0) return [];

  const shifts = await listShiftsInRange(connection, getWorkRange(workplacePeriods));
  return buildPaydays(workplacePeriods, shifts);
}

/** Reads the payday on `paymentDate`, or null when no workplace pays on that date. */
export async function readPayday(connection, workplaces, paymentDate) {
  if (!paymentDate) return null;
  const paymentRange = { startDate: paymentDate, endDate: paymentDate };
  const [payday] = await readPaydays(connection, workplaces, paymentRange);
  return payday ?? null;
}

/** Returns a workplace's upcoming payment dates: those with shifts, and its next recurring one. */
async function readUpcomingPaymentDates(connection, workplace, today) {
  // With two closings a month, the period that is paid second can be the one that starts first.
  const upcomingPeriods = listUpcomingPeriods(workplace, today, 2);
  const { startDate } = getBoundingRange(upcomingPeriods.map((period) => period.startDate));
  const shiftDates = await listShiftDates(connection, {
    workplaceId: workplace.id,
    startDate,
    limit: SHIFT_DATE_LIMIT,
  });
  return {
    recurringDates: hasRecurringPayday(workplace) ? [upcomingPeriods[0].paymentDate] : [],
    datesWithShifts: listPeriodsContainingDates(workplace, shiftDates)
      .map((period) => period.paymentDate)
      .filter((paymentDate) => paymentDate >= today),
  };
}

/**
 * Reads `nextPayday`, the earliest payday on or after `today` with or without shifts, and
 * `followingPayday`, the first later payday that has shifts. Either can be null.
 */
export async function readUpcomingPaydays(connection, workplaces, today) {
  const recurringDates = [];
  const datesWithShifts = [];
  for (const workplace of workplaces) {
    const paymentDates = await readUpcomingPaymentDates(connection, workplace, today);
    recurringDates.push(...paymentDates.recurringDates);
    datesWithShifts.push(...paymentDates.datesWithShifts);
  }

  const [nextDate] = [...recurringDates, ...datesWithShifts].sort();
  const followingDate = datesWithShifts.sort().find((paymentDate) => paymentDate > nextDate);
  return {
    nextPayday: await readPayday(connection, workplaces, nextDate),
    followingPayday: await readPayday(connection, workplaces, followingDate),
  };
}
