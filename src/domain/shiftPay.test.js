import * as fc from 'fast-check';
import { createShiftArbitrary, workplaceArbitrary } from '../../test/arbitraries';
import { buildShift, buildWorkplace } from '../../test/builders';
import { listCases } from '../../test/payCases';
import { PAY_PARTS } from './payTotals';
import { calculateShiftPay } from './shiftPay';

const shiftPayArbitrary = fc
  .tuple(createShiftArbitrary(), workplaceArbitrary)
  .map(([shift, workplace]) => calculateShiftPay(shift, workplace));

describe('calculateShiftPay', () => {
  it.each(listCases('shiftPay'))('matches the case "$name"', ({ shift, workplace, expected }) => {
    expect(calculateShiftPay(shift, workplace)).toMatchObject(expected);
  });

  it('rejects a break that leaves no paid minute', () => {
    const shift = buildShift({ start: '09:00', end: '10:00', breakMin: 60 });

    expect(() => calculateShiftPay(shift, buildWorkplace())).toThrow('paidMin must be above 0');
  });

  it('returns parts that add up to the total', () => {
    fc.assert(
      fc.property(shiftPayArbitrary, (pay) => {
        expect(PAY_PARTS.reduce((sum, part) => sum + pay[part], 0)).toBe(pay.total);
      }),
    );
  });

  it('returns only non-negative integers', () => {
    fc.assert(
      fc.property(shiftPayArbitrary, (pay) => {
        expect(Object.values(pay).filter((value) => !Number.isInteger(value) || value < 0)).toEqual(
          [],
        );
      }),
    );
  });

  it('never counts more night minutes than paid minutes', () => {
    fc.assert(
      fc.property(shiftPayArbitrary, (pay) => {
        expect(pay.nightMin).toBeLessThanOrEqual(pay.paidMin);
      }),
    );
  });
});
