import { deletePayslip, loadPaydayDetail, savePayslip } from '../services/payslipService';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useScreenQuery } from './useServiceQuery';

export function usePaydayDetail(paymentDate) {
  return useScreenQuery('paydayDetail', loadPaydayDetail, { paymentDate });
}

export function useSavePayslip() {
  return useServiceMutation(savePayslip, { successKey: 'payslip.saved' });
}

export function useDeletePayslip() {
  return useActionMutation(deletePayslip, { successKey: 'payslip.deleted' });
}
