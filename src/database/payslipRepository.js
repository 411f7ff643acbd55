import { PAYSLIP_FIELDS } from '../domain/schemas/payslip';
import { upsertRows } from './statements';

export function upsertPayslips(connection, payslips) {
  return upsertRows(connection, 'payslips', PAYSLIP_FIELDS, payslips);
}
