import * as fc from 'fast-check';
import { dateArbitrary, workplaceArbitrary } from '../../test/arbitraries';
import { buildWorkplace } from '../../test/builders';
import { getPayPeriod } from './payPeriod';
import { hasEqualPaySchedule, listPeriodsPaidInRange, listUpcomingPeriods } from './paySchedule';

describe('listPeriodsPaidInRange', () => {
  it('finds every period from its payment date', () => {
    fc.assert(
      fc.property(workplaceArbitrary, dateArbitrary, (workplace, date) => {
        const period = getPayPeriod(workplace, date);
        const paymentRange = { startDate: period.paymentDate, endDate: period.paymentDate };

        expect(listPeriodsPaidInRange(workplace, paymentRange)).toContainEqual(period);
      }),
      { numRuns: 1000 },
    );
  });

  it('returns each daily period that moves to one Monday', () => {
    const workplace = buildWorkplace({ payRule: 'daily', paydayAdjustment: 'next' });

    const periods = listPeriodsPaidInRange(workplace, {
      startDate: '2027-04-12',
      endDate: '2027-04-12',
    });

    expect(periods.map((period) => period.startDate)).toEqual([
      '2027-04-10',
      '2027-04-11',
      '2027-04-12',
    ]);
  });
});

describe('listUpcomingPeriods', () => {
  it('returns the requested number of periods', () => {
    fc.assert(
      fc.property(workplaceArbitrary, dateArbitrary, (workplace, today) => {
        expect(listUpcomingPeriods(workplace, today, 3)).toHaveLength(3);
      }),
    );
  });

  it('includes a payday that is today', () => {
    const [period] = listUpcomingPeriods(buildWorkplace(), '2027-04-25', 1);

    expect(period.paymentDate).toBe('2027-04-25');
  });

  it('orders by payment date when a later period is paid first', () => {
    const workplace = buildWorkplace({ payRule: 'semimonthly', semiPay1: 10, semiPay2: 5 });

    const periods = listUpcomingPeriods(workplace, '2027-04-01', 2);

    expect(periods.map((period) => period.startDate)).toEqual(['2027-03-16', '2027-03-01']);
  });
});

describe('hasEqualPaySchedule', () => {
  it('detects a changed closing day', () => {
    expect(hasEqualPaySchedule(buildWorkplace(), buildWorkplace({ closingDay: 15 }))).toBe(false);
  });

  it('ignores the fields of other pay rules', () => {
    expect(hasEqualPaySchedule(buildWorkplace(), buildWorkplace({ weeklyPayDay: 2 }))).toBe(true);
  });
});
