import { MAX_DATE } from './date';

/**
 * Returns the record whose rate fields apply on `date`: a `rateHistory` entry, or the workplace.
 */
export function getRate(workplace, date) {
  return workplace.rateHistory?.find((rate) => rate.endDate >= date) ?? workplace;
}

/** Converts a two-decimal rate (0.25) to an integer percentage (25). */
export function convertRateToPercent(rate) {
  return Math.round(rate * 100);
}

/** Converts a two-decimal multiplier (1.25) to the integer percentage that it adds (25). */
export function convertMultiplierToPercent(multiplier) {
  return convertRateToPercent(multiplier) - 100;
}

/** Returns the premiums of `rate` as integer percentages. A daily wage has none. */
export function getPremiumPercents(rate) {
  if (rate.wageType === 'daily') return { nightPercent: 0, overtimePercent: 0, holidayPercent: 0 };
  return {
    nightPercent: convertRateToPercent(rate.nightAllowanceRate),
    overtimePercent: convertMultiplierToPercent(rate.overtimeMultiplier),
    holidayPercent: convertMultiplierToPercent(rate.holidayMultiplier),
  };
}

/**
 * Returns the terms that price `shift`: the rate on its date with the shift's overrides applied.
 */
export function getPayTerms(shift, workplace) {
  const rate = getRate(workplace, shift.date);
  const { nightPercent, overtimePercent, holidayPercent } = getPremiumPercents(rate);
  return {
    wageType: rate.wageType,
    wage: shift.wageOverride ?? rate.wage,
    overtimeThresholdMin: shift.overtimeThresholdOverrideMin ?? rate.overtimeThresholdMin,
    transportPerShift: rate.transportPerShift,
    nightStart: rate.nightStart,
    nightEnd: rate.nightEnd,
    nightPercent,
    overtimePercent,
    holidayPercent,
  };
}

/**
 * Returns `preset` for use on `date`. A `wageOverride` is per hour or per day, so it is dropped
 * when the wage type differs from that of the preset's own date, or for a template from the latest.
 */
export function adaptPresetToDate(preset, workplaces, date) {
  if (preset.wageOverride === null) return preset;
  const workplace = workplaces.find(({ id }) => id === preset.workplaceId);
  const { wageType } = getRate(workplace, preset.date ?? MAX_DATE);
  return getRate(workplace, date).wageType === wageType
    ? preset
    : { ...preset, wageOverride: null };
}
