import * as fc from 'fast-check';
import {
  createDateArbitrary,
  createShiftArbitrary,
  removeConflicts,
  workplaceArbitrary,
} from '../../test/arbitraries';
import { CAFE_ID, HOSPITAL_ID } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { priceShifts, sumShiftPay } from '../domain/payTotals';
import { loadSummary } from './summaryService';

const shiftArbitrary = createShiftArbitrary({
  date: createDateArbitrary('2026-12-01', 120),
  workplaceId: fc.constantFrom(HOSPITAL_ID, CAFE_ID),
});
const recordsArbitrary = fc.record({
  workplaces: fc.tuple(
    workplaceArbitrary,
    workplaceArbitrary.map((workplace) => ({ ...workplace, id: CAFE_ID })),
  ),
  shifts: fc.array(shiftArbitrary, { maxLength: 40, size: 'max' }).map(removeConflicts),
});

/** Follows the next arrow from before the first shift to after the last payday. */
async function sumAllPages(context, mode, workplaceId) {
  let total = 0;
  let cursorDate = '2026-11-01';
  while (cursorDate !== null && cursorDate < '2027-08-01') {
    const summary = await loadSummary(context, { mode, workplaceId, cursorDate });
    total += summary.totals.total;
    cursorDate = summary.nextDate;
  }
  return total;
}

it('totals the same over all pay periods, all calendar months and all paydays', async () => {
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async ({ workplaces, shifts }) => {
      const context = await createTestContext({ workplaces, shifts });
      const expected = sumShiftPay(priceShifts(shifts, workplaces)).total;

      expect({
        payPeriods:
          (await sumAllPages(context, 'payPeriod', HOSPITAL_ID)) +
          (await sumAllPages(context, 'payPeriod', CAFE_ID)),
        calendarMonths: await sumAllPages(context, 'calendarMonth', null),
        paydays: await sumAllPages(context, 'payPeriod', null),
      }).toEqual({ payPeriods: expected, calendarMonths: expected, paydays: expected });
    }),
    { numRuns: 50 },
  );
});
