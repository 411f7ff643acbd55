// A workplace's own rate fields are its latest rate; `rateHistory` holds the earlier ones.
import { hasEqualFields, pickFields } from './collections';
import { isEnterableDate, MIN_DATE, offsetDate } from './date';
import { getNextPayPeriod, getPayPeriod } from './payPeriod';
import { getRate } from './rates';
import { RATE_FIELDS } from './schemas/workplace';

export function hasEqualRate(firstRate, secondRate) {
  return hasEqualFields(firstRate, secondRate, RATE_FIELDS);
}

export function getLatestRateStartDate({ rateHistory }) {
  return rateHistory.length === 0 ? MIN_DATE : offsetDate(rateHistory.at(-1).endDate, 1);
}

export function isValidRateStartDate(workplace, startDate) {
  return isEnterableDate(startDate) && startDate > getLatestRateStartDate(workplace);
}

/**
 * Returns the valid starts of three pay periods around today, or around the latest rate's later
 * start.
 */
export function listSuggestedRateStartDates(workplace, today) {
  const latestStartDate = getLatestRateStartDate(workplace);
  const period = getPayPeriod(workplace, latestStartDate > today ? latestStartDate : today);
  return [
    getPayPeriod(workplace, offsetDate(period.startDate, -1)),
    period,
    getNextPayPeriod(workplace, period),
  ]
    .map(({ startDate }) => startDate)
    .filter((startDate) => isValidRateStartDate(workplace, startDate));
}

/**
 * Returns `workplace` with its rate starting on `startDate` and `previousRate` applying before it.
 */
export function startRateOn(workplace, previousRate, startDate) {
  const earlierRate = {
    endDate: offsetDate(startDate, -1),
    ...pickFields(previousRate, RATE_FIELDS),
  };
  return { ...workplace, rateHistory: [...workplace.rateHistory, earlierRate] };
}

/** Returns `workplace` with its last earlier rate continuing in place of the latest one. */
export function removeLatestRate(workplace) {
  const { rateHistory } = workplace;
  return {
    ...workplace,
    ...pickFields(rateHistory.at(-1), RATE_FIELDS),
    rateHistory: rateHistory.slice(0, -1),
  };
}

/** Drops the last earlier rate when a correction made the latest one equal to it. */
export function mergeEqualLatestRates(workplace) {
  const lastEarlierRate = workplace.rateHistory.at(-1);
  if (!lastEarlierRate || !hasEqualRate(lastEarlierRate, workplace)) return workplace;
  return removeLatestRate(workplace);
}

/** Returns `{ startDate, rate }` of the first rate that starts after `today`, or null. */
export function findUpcomingRate(workplace, today) {
  const currentRate = getRate(workplace, today);
  if (currentRate === workplace) return null;
  const startDate = offsetDate(currentRate.endDate, 1);
  return { startDate, rate: getRate(workplace, startDate) };
}
