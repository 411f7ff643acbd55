import { buildPayslip, buildShift, buildWorkplace } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { startRateOn } from '../domain/rateHistory';
import { loadYear } from './yearService';

async function loadIncome(records, year = 2027) {
  const context = await createTestContext({
    workplaces: [buildWorkplace({ transportPerShift: 400 })],
    shifts: [buildShift()],
    ...records,
  });
  return loadYear(context, { year, today: '2027-04-06' });
}

it.each([
  [2026, 0],
  [2027, 9600],
])('counts a December 2026 shift toward %i as ¥%i', async (year, expected) => {
  expect((await loadIncome({ shifts: [buildShift({ date: '2026-12-20' })] }, year)).total).toBe(
    expected,
  );
});

it('includes transport on request', async () => {
  expect((await loadIncome({ settings: { annualIncomeIncludesTransport: true } })).total).toBe(
    10_000,
  );
});

it('replaces the estimate with a payslip less its transport', async () => {
  const payslips = [buildPayslip({ totalAmount: 12_000, transportAmount: 500 })];

  expect((await loadIncome({ payslips })).total).toBe(11_500);
});

it('does not count a shift whose payslip was paid in another year', async () => {
  const payslips = [
    buildPayslip({ startDate: '2026-12-01', endDate: '2026-12-31', paymentDate: '2026-12-31' }),
  ];

  expect((await loadIncome({ payslips, shifts: [buildShift({ date: '2026-12-20' })] })).total).toBe(
    0,
  );
});

it.each([
  [80_399, false],
  [80_400, true],
])('with other income of ¥%i, reports 90%% of the limit as %s', async (otherIncome, expected) => {
  const settings = { annualIncomeLimit: 100_000, otherIncomeByYear: { 2027: otherIncome } };

  expect((await loadIncome({ settings })).isNearLimit).toBe(expected);
});

it('converts what is left into hours at the wage of a scheduled raise', async () => {
  const workplaces = [startRateOn(buildWorkplace({ wage: 1500 }), buildWorkplace(), '2027-10-01')];

  const { remainingHours } = await loadIncome({
    workplaces,
    shifts: [],
    settings: { annualIncomeLimit: 150_000 },
  });

  expect(remainingHours).toMatchObject([{ hours: 100 }]);
});

it('offers no hours for a year whose work is over', async () => {
  expect(
    (await loadIncome({ settings: { annualIncomeLimit: 150_000 } }, 2026)).remainingHours,
  ).toEqual([]);
});
