import { PAYSLIP_FIELDS } from '../domain/schemas/payslip';
import { upsertRows } from './statements';

export function upsertPayslips(connection, payslips) {
  return upsertRows(connection, 'payslips', PAYSLIP_FIELDS, payslips);
}

/** Returns, in chronological order, the payslips paid in `paymentRange` or overlapping `workRange`. */
export function listRelatedPayslips(connection, { paymentRange, workRange }) {
  return connection.getAllAsync(
    `SELECT * FROM payslips WHERE paymentDate BETWEEN ? AND ?
     UNION
     SELECT * FROM payslips
     WHERE workplaceId IN (SELECT id FROM workplaces) AND endDate >= ? AND startDate <= ?
     ORDER BY startDate`,
    [paymentRange.startDate, paymentRange.endDate, workRange.startDate, workRange.endDate],
  );
}

export function deletePayslipById(connection, payslipId) {
  return connection.runAsync('DELETE FROM payslips WHERE id = ?', [payslipId]);
}

export function listPayslips(connection) {
  return connection.getAllAsync('SELECT * FROM payslips ORDER BY rowid');
}
