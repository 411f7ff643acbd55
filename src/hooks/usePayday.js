import { useTranslation } from 'react-i18next';
import { deletePayslip, loadPaydayDetail, savePayslip } from '../services/payslipService';
import { showWriteSuccess } from './feedback';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useScreenQuery } from './useServiceQuery';

export function usePaydayDetail(paymentDate) {
  return useScreenQuery('paydayDetail', loadPaydayDetail, { paymentDate });
}

export function useSavePayslip() {
  const { t } = useTranslation();
  return useServiceMutation(savePayslip, { onSuccess: () => showWriteSuccess(t('payslip.saved')) });
}

export function useDeletePayslip() {
  const { t } = useTranslation();
  return useActionMutation(deletePayslip, {
    onSuccess: () => showWriteSuccess(t('payslip.deleted')),
  });
}
