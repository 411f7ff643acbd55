import { listShiftDates, listShiftsInRange } from '../database/shiftRepository';
import { getBoundingRange } from '../domain/date';
import { buildPaydays, getWorkRange } from '../domain/paydays';
import {
  hasRecurringPayday,
  listPeriodsContainingDates,
  listPeriodsPaidInRange,
  listUpcomingPeriods,
} from '../domain/paySchedule';

const MAX_DATES_PER_PAYDAY = 31;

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

/**
 * Reads the distinct dates from `today` on which `workplace` pays for shifts. The result includes
 * the first `minCount` of them, and can include later ones.
 */
export async function readPaymentDatesWithShifts(connection, workplace, { today, minCount }) {
  // With two closings a month, the period that is paid second can be the one that starts first.
  const { startDate } = getBoundingRange(
    listUpcomingPeriods(workplace, today, 2).map((period) => period.startDate),
  );
  const limit = (minCount + 1) * MAX_DATES_PER_PAYDAY;
  const shiftDates = await listShiftDates(connection, {
    workplaceId: workplace.id,
    startDate,
    limit,
  });
  const paymentDates = listPeriodsContainingDates(workplace, shiftDates).map(
    (period) => period.paymentDate,
  );
  return [...new Set(paymentDates)].filter((paymentDate) => paymentDate >= today);
}

/**
 * Reads `nextDate`, the earliest payday on or after `today` with or without shifts, and
 * `followingDate`, the first later payday that has shifts. Either can be undefined.
 */
export async function readUpcomingPaymentDates(connection, workplaces, today) {
  const recurringDates = workplaces
    .filter(hasRecurringPayday)
    .map((workplace) => listUpcomingPeriods(workplace, today, 1)[0].paymentDate);
  const datesWithShifts = [];
  for (const workplace of workplaces) {
    datesWithShifts.push(
      ...(await readPaymentDatesWithShifts(connection, workplace, { today, minCount: 2 })),
    );
  }

  const [nextDate] = [...recurringDates, ...datesWithShifts].sort();
  return {
    nextDate,
    followingDate: datesWithShifts.sort().find((paymentDate) => paymentDate > nextDate),
  };
}

/** Reads the paydays on the dates of `readUpcomingPaymentDates`. Either can be null. */
export async function readUpcomingPaydays(connection, workplaces, today) {
  const { nextDate, followingDate } = await readUpcomingPaymentDates(connection, workplaces, today);
  return {
    nextPayday: await readPayday(connection, workplaces, nextDate),
    followingPayday: await readPayday(connection, workplaces, followingDate),
  };
}

export async function readNextWorkplacePayday(connection, workplace, today) {
  const { nextDate } = await readUpcomingPaymentDates(connection, [workplace], today);
  return readPayday(connection, [workplace], nextDate);
}
