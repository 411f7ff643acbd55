import { getPayAssumptions } from '../domain/payAssumptions';
import { listDisplayedPayParts } from '../domain/payTotals';
import { getPayTerms } from '../domain/rates';
import { formatDuration, formatTimeRange } from './time';
import { formatYen } from './yen';

function getFactors(part, pay, terms, t) {
  const wage = formatYen(terms.wage);
  switch (part) {
    case 'base':
      return terms.wageType === 'daily' ? [] : [wage, formatDuration(pay.paidMin, t)];
    case 'nightAmt':
      return [wage, `${terms.nightPercent}%`, formatDuration(pay.nightMin, t)];
    case 'otAmt':
      return [wage, `${terms.overtimePercent}%`, formatDuration(pay.overtimeMin, t)];
    case 'holidayAmt':
      return [formatYen(pay.base), `${terms.holidayPercent}%`];
    default:
      return [];
  }
}

/**
 * Returns `{ part, label, formula, amount }` texts for the base pay and each non-zero allowance.
 */
export function formatPayBreakdown({ shift, workplace, pay }, t) {
  const terms = getPayTerms(shift, workplace);
  return listDisplayedPayParts(pay).map((part) => ({
    part,
    label: t(
      part === 'base' && terms.wageType === 'daily' ? 'workplace.wage.daily' : `pay.parts.${part}`,
    ),
    formula: getFactors(part, pay, terms, t).join(' × '),
    amount: formatYen(pay[part]),
  }));
}

/** Returns `{ fieldName, text }` for each assumption that affects the amount of `pricedShift`. */
export function formatPayAssumptions(pricedShift, t) {
  const { breakRange, overtimeThresholdMin } = getPayAssumptions(pricedShift);
  const assumptions = [];
  if (breakRange) {
    const text = t('pay.breakAssumption', { times: formatTimeRange(breakRange, t) });
    assumptions.push({ fieldName: 'breakStart', text });
  }
  if (overtimeThresholdMin !== null) {
    const text = t('pay.overtimeAssumption', { duration: formatDuration(overtimeThresholdMin, t) });
    assumptions.push({ fieldName: 'overtimeThresholdOverrideMin', text });
  }
  return assumptions;
}
