import { MINUTES_PER_HOUR, splitMinutes } from './time';

// After NFKC normalization: an optional yen or plus sign, digits that may be grouped by
// thousands, at most two decimals (1.200 is ambiguous) and an optional yen or percent
// suffix. A time unit is rejected, because `1h` in a field of minutes is not 1.
const NUMBER_PATTERN =
  /^[¥\\+]?\s*(\d{1,3}(?:[,、 ]\d{3})+|\d+)(\.\d{1,2})?\s*(万)?(?:円|yen|%)?$/i;

/**
 * Parses a non-negative number as people type it: `1,200`, `¥1200`, `１２００円`, `130万`.
 * Returns `emptyValue` for blank text and NaN, which every schema rejects, for anything else.
 */
export function parseNumberInput(text, emptyValue = NaN) {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return emptyValue;
  const match = NUMBER_PATTERN.exec(normalizedText);
  if (!match) return NaN;
  const [, integerPart, fractionPart = '', tenThousandSuffix] = match;
  return Number(integerPart.replace(/\D/g, '') + fractionPart + (tenThousandSuffix ? 'e4' : ''));
}

/** Returns the `{ hours, minutes }` texts of a nullable minute count. */
export function toDurationInput(minuteCount) {
  if (minuteCount === null) return { hours: '', minutes: '' };
  const { hours, minutes } = splitMinutes(minuteCount);
  return { hours: String(hours), minutes: String(minutes) };
}

/** Returns the minute count of `{ hours, minutes }` texts, or `emptyValue` when both are blank. */
export function parseDurationInput({ hours, minutes }, emptyValue = NaN) {
  if (`${hours}${minutes}`.trim() === '') return emptyValue;
  return Math.round(parseNumberInput(hours, 0) * MINUTES_PER_HOUR) + parseNumberInput(minutes, 0);
}
