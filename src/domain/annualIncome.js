// A payment is what one workplace pays on one date:
// `{ paymentDate, workplaceId, amount, isPayslip? }`.
import { getMonth, isDateInRange, getYearRange, padTwoDigits } from './date';
import { listPeriodsPaidInRange } from './paySchedule';
import { isShiftInPayslip } from './payslips';
import { sumShiftPay } from './payTotals';
import { getRate } from './rates';
import { filterActiveWorkplaces } from './workplace';

const NEAR_LIMIT_PERCENT = 90;

function sumAmounts(payments) {
  return payments.reduce((sum, { amount }) => sum + amount, 0);
}

/**
 * A payslip counts on its own payment date and replaces the estimate of the shifts that it covers.
 */
function listPayments({ year, statements, payslips, includesTransport }) {
  function createPayment(paymentDate, workplaceId, total, transport) {
    return { paymentDate, workplaceId, amount: includesTransport ? total : total - transport };
  }

  const estimatedPayments = statements.flatMap(({ workplace, period, pricedShifts }) => {
    const totals = sumShiftPay(
      pricedShifts.filter(
        ({ shift }) => !payslips.some((payslip) => isShiftInPayslip(shift, payslip)),
      ),
    );
    return totals.shiftCount === 0
      ? []
      : [createPayment(period.paymentDate, workplace.id, totals.total, totals.transport)];
  });
  const actualPayments = payslips
    .filter(({ paymentDate }) => isDateInRange(paymentDate, getYearRange(year)))
    .map(({ paymentDate, workplaceId, totalAmount, transportAmount }) => ({
      ...createPayment(paymentDate, workplaceId, totalAmount, transportAmount),
      isPayslip: true,
    }));
  return [...estimatedPayments, ...actualPayments];
}

/**
 * `paydays` lists the month's payment dates; `segments` splits its amount by workplace and status.
 */
function buildMonth(month, payments, workplaces, today) {
  const paymentDates = [...new Set(payments.map(({ paymentDate }) => paymentDate))].sort();
  const paydays = paymentDates.map((paymentDate) => {
    const dayPayments = payments.filter((payment) => payment.paymentDate === paymentDate);
    return {
      paymentDate,
      amount: sumAmounts(dayPayments),
      hasPayslip: dayPayments.some(({ isPayslip }) => isPayslip),
      workplaces: workplaces.filter(({ id }) =>
        dayPayments.some(({ workplaceId }) => workplaceId === id),
      ),
    };
  });
  const segments = workplaces.flatMap((workplace) => {
    const workplacePayments = payments.filter(({ workplaceId }) => workplaceId === workplace.id);
    const paidAmount = sumAmounts(
      workplacePayments.filter(({ paymentDate }) => paymentDate < today),
    );
    return [
      { workplace, isPaid: true, amount: paidAmount },
      { workplace, isPaid: false, amount: sumAmounts(workplacePayments) - paidAmount },
    ];
  });
  return {
    month,
    amount: sumAmounts(payments),
    paydays,
    segments: segments.filter(({ amount }) => amount > 0),
  };
}

/** Returns the income of `year` by payday. `statements` are those paid in that year. */
export function calculateAnnualIncome({ year, today, statements, payslips, workplaces, settings }) {
  const { annualIncomeLimit: limit, annualIncomeIncludesTransport: includesTransport } = settings;
  const payments = listPayments({ year, statements, payslips, includesTransport });
  const otherIncome = settings.otherIncomeByYear[year] ?? 0;
  const total = sumAmounts(payments) + otherIncome;
  const unpaidAmount = sumAmounts(payments.filter(({ paymentDate }) => paymentDate >= today));

  return {
    year,
    includesTransport,
    total,
    paidAmount: total - unpaidAmount,
    unpaidAmount,
    otherIncome,
    limit,
    remainingAmount: limit === null ? null : limit - total,
    isNearLimit: limit !== null && total * 100 >= limit * NEAR_LIMIT_PERCENT,
    lastShiftDate:
      statements
        .flatMap(({ pricedShifts }) => pricedShifts.at(-1)?.shift.date ?? [])
        .sort()
        .at(-1) ?? null,
    months: Array.from({ length: 12 }, (_, monthIndex) => {
      const month = `${year}-${padTwoDigits(monthIndex + 1)}`;
      return buildMonth(
        month,
        payments.filter(({ paymentDate }) => getMonth(paymentDate) === month),
        workplaces,
        today,
      );
    }),
  };
}

/**
 * Returns `{ workplace, hours }`: the whole base-pay hours that `amount` equals at each hourly job
 * where work from `today` is still paid in `year`. A scheduled raise counts, so none is overstated.
 */
export function convertAmountToHours(amount, workplaces, { year, today }) {
  return filterActiveWorkplaces(workplaces).flatMap((workplace) => {
    const hourlyWages = listPeriodsPaidInRange(workplace, getYearRange(year))
      .filter(({ endDate }) => endDate >= today)
      .flatMap(({ startDate, endDate }) => [startDate > today ? startDate : today, endDate])
      .map((date) => getRate(workplace, date))
      .filter(({ wageType }) => wageType === 'hourly')
      .map(({ wage }) => wage);
    const maxWage = Math.max(0, ...hourlyWages);
    return maxWage > 0 ? [{ workplace, hours: Math.floor(amount / maxWage) }] : [];
  });
}
