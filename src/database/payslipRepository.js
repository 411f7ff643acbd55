import { PAYSLIP_FIELDS } from '../domain/schemas/payslip';
import { upsertRows } from './sqlHelpers';

export function upsertPayslips(connection, payslips) {
  return upsertRows(connection, 'payslips', PAYSLIP_FIELDS, payslips);
}

/**
 * Returns, in chronological order, the payslips paid in `paymentRange` or overlapping the nullable
 * `workRange`.
 */
export function listRelatedPayslips(connection, { paymentRange, workRange }) {
  // The `workplaceId` term is always true; it lets SQLite use the payslips_by_workplace index.
  return connection.getAllAsync(
    `SELECT * FROM payslips WHERE paymentDate BETWEEN ? AND ?
     UNION
     SELECT * FROM payslips
     WHERE workplaceId IN (SELECT id FROM workplaces) AND endDate >= ? AND startDate <= ?
     ORDER BY startDate`,
    [
      paymentRange.startDate,
      paymentRange.endDate,
      workRange?.startDate ?? null,
      workRange?.endDate ?? null,
    ],
  );
}

export function deletePayslipById(connection, payslipId) {
  return connection.runAsync('DELETE FROM payslips WHERE id = ?', [payslipId]);
}

export function listPayslips(connection) {
  return connection.getAllAsync('SELECT * FROM payslips ORDER BY rowid');
}
