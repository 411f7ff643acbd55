import * as fc from 'fast-check';
import { createDateArbitrary, workplaceArbitrary } from '../../test/arbitraries';
import { buildCafe, buildShift, buildWorkplace, CAFE_ID } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { getPayPeriod } from '../domain/payPeriod';
import { readUpcomingPaydays } from './paydayService';

async function loadUpcomingPaydays({ workplaces, shifts = [], today = '2027-04-06' }) {
  const { connection } = await createTestContext({ workplaces, shifts });
  return readUpcomingPaydays(connection, workplaces, today);
}

describe('readUpcomingPaydays', () => {
  it('returns a recurring payday whose period has no shifts', async () => {
    const { nextPayday } = await loadUpcomingPaydays({ workplaces: [buildWorkplace()] });

    expect(nextPayday).toMatchObject({ paymentDate: '2027-04-25', totals: { shiftCount: 0 } });
  });

  it('finds a following payday that is a year away', async () => {
    const { followingPayday } = await loadUpcomingPaydays({
      workplaces: [buildWorkplace()],
      shifts: [buildShift({ date: '2028-03-10' })],
    });

    expect(followingPayday).toMatchObject({ paymentDate: '2028-04-25', totals: { total: 9600 } });
  });

  it('adds up workplaces that share a payday and lists them separately', async () => {
    const { nextPayday } = await loadUpcomingPaydays({
      workplaces: [buildWorkplace(), buildCafe({ payDay: 25 })],
      shifts: [buildShift(), buildShift({ workplaceId: CAFE_ID })],
    });

    expect(nextPayday).toMatchObject({
      totals: { total: 17_600 },
      statements: [{ totals: { total: 9600 } }, { totals: { total: 8000 } }],
    });
  });

  it('includes a period that closed over three months ago', async () => {
    const { nextPayday } = await loadUpcomingPaydays({
      workplaces: [
        buildWorkplace({ closingDay: 1, payMonthOffset: 2, payDay: 0, paydayAdjustment: 'next' }),
      ],
      shifts: [buildShift({ date: '2026-09-02' })],
      today: '2027-01-04',
    });

    expect(nextPayday).toMatchObject({ paymentDate: '2027-01-04', totals: { shiftCount: 1 } });
  });

  it.each([{ payRule: 'daily' }, { archived: true }])(
    'has no payday without shifts under %j',
    async (overrides) => {
      const { nextPayday } = await loadUpcomingPaydays({ workplaces: [buildWorkplace(overrides)] });

      expect(nextPayday).toBeNull();
    },
  );

  it('returns the two earliest unpaid payment dates of an archived workplace', async () => {
    const datesArbitrary = fc.uniqueArray(createDateArbitrary('2026-12-01', 240), {
      maxLength: 200,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(workplaceArbitrary, datesArbitrary, async (workplace, dates) => {
        const paymentDates = new Set(
          dates.map((date) => getPayPeriod(workplace, date).paymentDate),
        );
        const [firstDate, secondDate] = [...paymentDates]
          .filter((date) => date >= '2027-04-06')
          .sort();

        const { nextPayday, followingPayday } = await loadUpcomingPaydays({
          workplaces: [{ ...workplace, archived: true }],
          shifts: dates.map((date) => buildShift({ date })),
        });

        expect([nextPayday?.paymentDate, followingPayday?.paymentDate]).toEqual([
          firstDate,
          secondDate,
        ]);
      }),
      { numRuns: 40 },
    );
  });
});
