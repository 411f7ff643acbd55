import { buildShift, buildWorkplace } from '../../test/builders';
import { createTestContext, listStoredShifts } from '../../test/testAdapters';
import { startRateOn } from '../domain/rateHistory';
import { loadRepricedShiftDates, saveWorkplace } from './workplaceService';

const dailyWorkplace = buildWorkplace({ wageType: 'daily', wage: 10_000 });

it('clears a day’s own wage only where the wage becomes hourly', async () => {
  const shifts = ['2027-03-31', '2027-04-01'].map((date) =>
    buildShift({ date, wageOverride: 15_000 }),
  );
  const context = await createTestContext({ workplaces: [dailyWorkplace], shifts });

  await saveWorkplace(context, {
    workplace: startRateOn(buildWorkplace(), dailyWorkplace, '2027-04-01'),
  });

  expect(await listStoredShifts(context)).toMatchObject([
    { wageOverride: 15_000 },
    { wageOverride: null },
  ]);
});

it('does not count a shift with its own wage as repriced by a raise', async () => {
  const shifts = [buildShift({ wageOverride: 15_000 }), buildShift({ date: '2027-03-11' })];
  const context = await createTestContext({ workplaces: [dailyWorkplace], shifts });

  expect(await loadRepricedShiftDates(context, { ...dailyWorkplace, wage: 11_000 })).toEqual([
    '2027-03-11',
  ]);
});
