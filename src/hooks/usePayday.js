import { loadPayday } from '../services/paydayService';
import { useScreenQuery } from './useServiceQuery';

export function usePayday(paymentDate) {
  return useScreenQuery('payday', loadPayday, { paymentDate });
}
