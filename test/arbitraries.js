import * as fc from 'fast-check';
import { offsetDate } from '../src/domain/date';
import { PAY_RULES, PAYDAY_ADJUSTMENTS, WAGE_TYPES } from '../src/domain/schemas/workplace';
import { planShifts } from '../src/domain/shiftPlan';
import { MINUTES_PER_DAY, toTimeString } from '../src/domain/time';
import { buildShift, buildWorkplace } from './builders';

function createIntegerArbitrary(min, max) {
  return fc.integer({ min, max });
}

export function createDateArbitrary(startDate, dayCount) {
  return fc.nat(dayCount - 1).map((dayOffset) => offsetDate(startDate, dayOffset));
}

export const dateArbitrary = createDateArbitrary('2018-01-01', 4000);
export const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map(toTimeString);
const yenArbitrary = fc.nat(100_000);
const multiplierArbitrary = createIntegerArbitrary(100, 300).map((percent) => percent / 100);

export const workplaceArbitrary = fc
  .record({
    wageType: fc.constantFrom(...WAGE_TYPES),
    wage: yenArbitrary,
    transportPerShift: yenArbitrary,
    nightAllowanceRate: fc.nat(100).map((percent) => percent / 100),
    nightStart: timeArbitrary,
    nightEnd: timeArbitrary,
    overtimeThresholdMin: fc.nat(MINUTES_PER_DAY),
    overtimeMultiplier: multiplierArbitrary,
    holidayMultiplier: multiplierArbitrary,
    payRule: fc.constantFrom(...PAY_RULES),
    weekStartDay: fc.nat(6),
    weeklyPayDay: fc.nat(6),
    closingDay: fc.nat(31),
    payMonthOffset: fc.nat(2),
    payDay: fc.nat(31),
    semiClosing1: createIntegerArbitrary(1, 27),
    semiPay1: fc.nat(31),
    semiClosing2: fc.nat(31),
    semiPay2: fc.nat(31),
    paydayAdjustment: fc.constantFrom(...PAYDAY_ADJUSTMENTS),
    dailyPayDelayDays: fc.nat(31),
    archived: fc.boolean(),
  })
  .filter(({ semiClosing1, semiClosing2 }) => semiClosing2 === 0 || semiClosing2 > semiClosing1)
  .map(buildWorkplace);

const shiftTimesArbitrary = fc
  .tuple(
    fc.nat(MINUTES_PER_DAY - 1),
    createIntegerArbitrary(1, MINUTES_PER_DAY),
    fc.nat(),
    fc.option(fc.nat()),
  )
  .map(([startMin, durationMin, breakSeed, breakOffsetSeed]) => {
    const breakMin = breakSeed % durationMin;
    return {
      start: toTimeString(startMin),
      end: toTimeString(startMin + durationMin),
      is24HourShift: durationMin === MINUTES_PER_DAY,
      breakMin,
      breakStart:
        breakOffsetSeed === null
          ? null
          : toTimeString(startMin + (breakOffsetSeed % (durationMin - breakMin))),
    };
  });

/** `fieldArbitraries` replaces the arbitraries of individual fields. */
export function createShiftArbitrary(fieldArbitraries) {
  const otherFieldsArbitrary = fc.record({
    date: dateArbitrary,
    isHoliday: fc.boolean(),
    transport: fc.boolean(),
    flatAllowance: yenArbitrary,
    wageOverride: fc.option(yenArbitrary),
    overtimeThresholdOverrideMin: fc.option(fc.nat(MINUTES_PER_DAY)),
    ...fieldArbitraries,
  });
  return fc
    .tuple(shiftTimesArbitrary, otherFieldsArbitrary)
    .map(([times, otherFields]) => buildShift({ ...times, ...otherFields }));
}

export function removeConflicts(candidateShifts) {
  return planShifts({ candidateShifts, existingShifts: [], conflictPolicy: 'skip' }).changes
    .upsertedShifts;
}
