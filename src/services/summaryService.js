import {
  findLatestShift,
  getAdjacentShiftDates,
  listShiftsInRange,
} from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { getMonth, getMonthRange, offsetDate } from '../domain/date';
import { buildStatement, listStatementShifts } from '../domain/paydays';
import { getPayPeriod } from '../domain/payPeriod';
import { priceShifts, sumShiftPay } from '../domain/payTotals';
import { readNextWorkplacePayday, readPaydays, readUpcomingPaymentDates } from './paydayService';

function getAdjacentDates({ startDate, endDate }) {
  return { previousDate: offsetDate(startDate, -1), nextDate: offsetDate(endDate, 1) };
}

async function readCalendarMonth(connection, workplaces, { workplaceId, cursorDate, today }) {
  const range = getMonthRange(getMonth(cursorDate ?? today));
  const pricedShifts = priceShifts(
    await listShiftsInRange(connection, range, workplaceId),
    workplaces,
  );
  return { kind: 'calendarMonth', range, statements: [], pricedShifts, ...getAdjacentDates(range) };
}

/**
 * Returns a date in the period that is paid next, or else in the workplace's last period with
 * shifts.
 */
async function readInitialPeriodDate(connection, workplace, today) {
  const nextPayday = await readNextWorkplacePayday(connection, workplace, today);
  if (nextPayday) return nextPayday.statements[0].period.startDate;
  return (await findLatestShift(connection, workplace.id))?.date ?? today;
}

async function readPayPeriod(connection, workplace, { cursorDate, paidFromDate, today }) {
  const period = getPayPeriod(
    workplace,
    cursorDate ?? (await readInitialPeriodDate(connection, workplace, paidFromDate ?? today)),
  );
  const statement = buildStatement(
    workplace,
    period,
    await listShiftsInRange(connection, period, workplace.id),
  );
  const adjacentDates =
    workplace.payRule === 'daily'
      ? await getAdjacentShiftDates(connection, workplace.id, period.startDate)
      : getAdjacentDates(period);
  return {
    kind: 'payPeriod',
    range: period,
    statements: [statement],
    pricedShifts: statement.pricedShifts,
    ...adjacentDates,
  };
}

async function readPaymentMonth(connection, workplaces, { cursorDate, paidFromDate, today }) {
  const date =
    cursorDate ??
    paidFromDate ??
    (await readUpcomingPaymentDates(connection, workplaces, today)).nextDate;
  const range = getMonthRange(getMonth(date ?? today));
  const statements = (await readPaydays(connection, workplaces, range)).flatMap(
    (payday) => payday.statements,
  );
  const pricedShifts = listStatementShifts(statements);
  return { kind: 'paymentMonth', range, statements, pricedShifts, ...getAdjacentDates(range) };
}

function readPage(connection, workplaces, parameters) {
  if (parameters.mode === 'calendarMonth')
    return readCalendarMonth(connection, workplaces, parameters);
  const workplace = workplaces.find(({ id }) => id === parameters.workplaceId);
  return workplace
    ? readPayPeriod(connection, workplace, parameters)
    : readPaymentMonth(connection, workplaces, parameters);
}

function resolveWorkplaceId(workplaces, requestedId) {
  if (workplaces.length === 1) return workplaces[0].id;
  return workplaces.some(({ id }) => id === requestedId) ? requestedId : null;
}

/**
 * Resolves to the summary page that contains `cursorDate`. Without it, the page is the current
 * month, or the first one paid from the optional `paidFromDate` or from today.
 * `mode` is `payPeriod` or `calendarMonth`. The page's `kind` says what its `range` holds: work
 * dates for `calendarMonth` and `payPeriod`, and payment dates for `paymentMonth`, which serves
 * several workplaces. `previousDate` and `nextDate` are the cursors of the adjacent pages, or null.
 */
export function loadSummary({ database }, parameters) {
  return database.runQuery(async (connection) => {
    const workplaces = await listWorkplaces(connection);
    const workplaceId = resolveWorkplaceId(workplaces, parameters.workplaceId);
    const page = await readPage(connection, workplaces, { ...parameters, workplaceId });
    return { ...page, workplaces, workplaceId, totals: sumShiftPay(page.pricedShifts) };
  });
}
