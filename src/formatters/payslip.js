import { formatYen } from './yen';

/** `¥990 more than the estimate` */
export function formatPayslipDifference(actualAmount, estimatedAmount, t) {
  if (estimatedAmount === 0) return t('payslip.noEstimate');
  const difference = actualAmount - estimatedAmount;
  if (difference === 0) return t('payslip.matches');
  return t(difference > 0 ? 'payslip.more' : 'payslip.less', {
    amount: formatYen(Math.abs(difference)),
  });
}
