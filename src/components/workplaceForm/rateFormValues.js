import { pickFields } from '../../domain/collections';
import { parseDurationInput, parseNumberInput, toDurationInput } from '../../domain/numberInput';
import { convertMultiplierToPercent, convertRateToPercent } from '../../domain/rates';

const PREMIUM_FIELDS = [
  'nightAllowanceRate',
  'overtimeThresholdMin',
  'overtimeMultiplier',
  'holidayMultiplier',
];

/** Converts the numbers of `rate` to text, with premiums as the percentage that they add. */
export function toRateFormValues(rate) {
  return {
    ...rate,
    wage: String(rate.wage ?? ''),
    transportPerShift: String(rate.transportPerShift || ''),
    nightAllowanceRate: String(convertRateToPercent(rate.nightAllowanceRate)),
    overtimeThresholdMin: toDurationInput(rate.overtimeThresholdMin),
    overtimeMultiplier: String(convertMultiplierToPercent(rate.overtimeMultiplier)),
    holidayMultiplier: String(convertMultiplierToPercent(rate.holidayMultiplier)),
  };
}

function parsePremiums(values) {
  return {
    nightAllowanceRate: parseNumberInput(values.nightAllowanceRate, 0) / 100,
    overtimeThresholdMin: parseDurationInput(values.overtimeThresholdMin),
    overtimeMultiplier: (100 + parseNumberInput(values.overtimeMultiplier, 0)) / 100,
    holidayMultiplier: (100 + parseNumberInput(values.holidayMultiplier, 0)) / 100,
  };
}

/**
 * The inverse of `toRateFormValues`. A hidden field keeps its initial value, so it cannot block
 * Save.
 */
export function parseRateFormValues(values, initialRate) {
  return {
    ...values,
    wage: parseNumberInput(values.wage),
    transportPerShift: parseNumberInput(values.transportPerShift, 0),
    ...(values.wageType === 'hourly'
      ? parsePremiums(values)
      : pickFields(initialRate, PREMIUM_FIELDS)),
  };
}
