import { z } from 'zod/v3';
import { replaceAtIndex } from '../collections';
import { END_OF_MONTH } from '../date';
import {
  calendarDateSchema,
  createDecimalSchema,
  createIntegerSchema,
  dayOfMonthSchema,
  idSchema,
  nameSchema,
  thresholdSchema,
  timeSchema,
  timestampSchema,
  weekdaySchema,
  yenSchema,
} from './fields';

export const WAGE_TYPES = ['hourly', 'daily'];
export const PAY_RULES = ['monthly', 'semimonthly', 'weekly', 'daily'];
export const PAYDAY_ADJUSTMENTS = ['none', 'previous', 'next'];
/** Leaves at least one day of February for the second period. */
export const MAX_FIRST_CLOSING_DAY = 27;

export const dailyPayDelaySchema = createIntegerSchema(0, 31, 'delayDays');

const rateShape = {
  wageType: z.enum(WAGE_TYPES),
  wage: yenSchema,
  transportPerShift: yenSchema,
  nightAllowanceRate: createDecimalSchema(0, 1, 'rate'),
  nightStart: timeSchema,
  nightEnd: timeSchema,
  overtimeThresholdMin: thresholdSchema,
  overtimeMultiplier: createDecimalSchema(1, 3, 'multiplier'),
  holidayMultiplier: createDecimalSchema(1, 3, 'multiplier'),
};

export const RATE_FIELDS = Object.keys(rateShape);

const earlierRateSchema = z.object({ endDate: calendarDateSchema, ...rateShape });

function hasAscendingEndDates(rates) {
  return rates.every((rate, index) => index === 0 || rates[index - 1].endDate < rate.endDate);
}

export function hasOrderedClosings({ semiClosing1, semiClosing2 }) {
  return semiClosing2 === END_OF_MONTH || semiClosing2 > semiClosing1;
}

export const workplaceSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    color: z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'required'),
    ...rateShape,
    payRule: z.enum(PAY_RULES),
    weekStartDay: weekdaySchema,
    weeklyPayDay: weekdaySchema,
    closingDay: dayOfMonthSchema,
    payMonthOffset: createIntegerSchema(0, 2, 'required'),
    payDay: dayOfMonthSchema,
    semiClosing1: createIntegerSchema(1, MAX_FIRST_CLOSING_DAY, 'required'),
    semiPay1: dayOfMonthSchema,
    semiClosing2: dayOfMonthSchema,
    semiPay2: dayOfMonthSchema,
    paydayAdjustment: z.enum(PAYDAY_ADJUSTMENTS).default('none'),
    dailyPayDelayDays: dailyPayDelaySchema.default(0),
    rateHistory: z.array(earlierRateSchema).refine(hasAscendingEndDates, 'rateOrder').default([]),
    archived: z.boolean(),
    createdAt: timestampSchema,
  })
  .refine(hasOrderedClosings, { path: ['semiClosing2'], message: 'closingOrder' });

export const WORKPLACE_FIELDS = Object.keys(workplaceSchema.sourceType().shape);

/** Validates a replacement for `rateHistory[rateIndex]`, which must stay between its neighbours. */
export function createEarlierRateSchema(rateHistory, rateIndex) {
  return earlierRateSchema.refine(
    (editedRate) => hasAscendingEndDates(replaceAtIndex(rateHistory, rateIndex, editedRate)),
    { path: ['endDate'], message: 'rateOrder' },
  );
}
