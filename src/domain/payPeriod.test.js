import * as fc from 'fast-check';
import { dateArbitrary, workplaceArbitrary } from '../../test/arbitraries';
import { buildWorkplace } from '../../test/builders';
import { listCases } from '../../test/payCases';
import { isDateInRange, offsetDate } from './date';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';

describe('getPayPeriod', () => {
  it.each(listCases('payPeriod'))('matches the case "$name"', ({ workplace, date, expected }) => {
    expect(getPayPeriod(workplace, date)).toMatchObject(expected);
  });

  it('moves a payday past consecutive national holidays', () => {
    const workplace = buildWorkplace({ payDay: 1, paydayAdjustment: 'next' });

    expect(getPayPeriod(workplace, '2027-04-10')).toMatchObject({
      scheduledPaymentDate: '2027-05-01',
      paymentDate: '2027-05-06',
    });
  });

  it('returns a period that contains the date', () => {
    fc.assert(
      fc.property(workplaceArbitrary, dateArbitrary, (workplace, date) => {
        expect(isDateInRange(date, getPayPeriod(workplace, date))).toBe(true);
      }),
    );
  });

  it('covers the calendar without a gap or an overlap', () => {
    fc.assert(
      fc.property(workplaceArbitrary, dateArbitrary, (workplace, date) => {
        const period = getPayPeriod(workplace, date);

        expect(getNextPayPeriod(workplace, period).startDate).toBe(offsetDate(period.endDate, 1));
      }),
    );
  });

  it('returns the same period for its first and last date', () => {
    fc.assert(
      fc.property(workplaceArbitrary, dateArbitrary, (workplace, date) => {
        const { startDate, endDate } = getPayPeriod(workplace, date);

        expect(getPayPeriod(workplace, startDate)).toEqual(getPayPeriod(workplace, endDate));
      }),
    );
  });
});
