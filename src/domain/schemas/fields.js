// Field schemas. An issue's `message` is an error code; a form translates it under `validation`.
// `zod/v3` is 0.46 MB less Hermes bytecode than the package's root entry.
import { z } from 'zod/v3';
import { isCalendarDate, isEnterableDate } from '../date';
import { MINUTES_PER_DAY } from '../time';

// SQLite truncates text at a NUL character, and UTF-8 cannot encode a lone surrogate.
// U+FFFD is reserved for detecting a backup that was saved in another encoding.
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF\uFFFD]*$/u;

export function createIntegerSchema(min, max, errorCode) {
  return z.number({ message: errorCode }).int(errorCode).min(min, errorCode).max(max, errorCode);
}

/** Accepts a number with at most two decimals. */
export function createDecimalSchema(min, max, errorCode) {
  return z
    .number({ message: errorCode })
    .min(min, errorCode)
    .max(max, errorCode)
    .refine((value) => Math.round(value * 100) / 100 === value, errorCode);
}

/** Trims the text and counts code points, so that an emoji or a rare kanji is one character. */
export function createTextSchema(minLength, maxLength, errorCode) {
  return z
    .string({ message: errorCode })
    .trim()
    .min(minLength, errorCode)
    .regex(STORABLE_TEXT_PATTERN, errorCode)
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, errorCode);
}

export const idSchema = z.string({ message: 'required' }).uuid('required');
export const nameSchema = createTextSchema(1, 40, 'name');
export const timeSchema = z.string({ message: 'time' }).regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');
export const timestampSchema = z
  .string()
  .datetime({ offset: true, local: true })
  .refine((text) => !Number.isNaN(Date.parse(text)));
export const weekdaySchema = createIntegerSchema(0, 6, 'required');
export const dayOfMonthSchema = createIntegerSchema(0, 31, 'required');
export const yenSchema = createIntegerSchema(0, 100_000, 'yen');
export const incomeSchema = createIntegerSchema(0, 99_999_999, 'income');
export const thresholdSchema = createIntegerSchema(0, MINUTES_PER_DAY, 'threshold');

/** A calculated date, such as a period bound, which can fall outside the enterable years. */
export const calendarDateSchema = z.string({ message: 'date' }).refine(isCalendarDate, 'date');

export const enteredDateSchema = z
  .string({ message: 'date' })
  .refine((date) => isCalendarDate(date) && isEnterableDate(date), 'date');
