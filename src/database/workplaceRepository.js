import { WORKPLACE_FIELDS } from '../domain/schemas/workplace';
import { upsertRows } from './sqlHelpers';

function toWorkplace(row) {
  return { ...row, rateHistory: JSON.parse(row.rateHistory), archived: row.archived === 1 };
}

function toRow(workplace) {
  return { ...workplace, rateHistory: JSON.stringify(workplace.rateHistory) };
}

/** Returns every workplace in creation order, archived ones last. */
export async function listWorkplaces(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM workplaces ORDER BY archived, rowid');
  return rows.map(toWorkplace);
}

export async function findWorkplace(connection, workplaceId) {
  const row = await connection.getFirstAsync('SELECT * FROM workplaces WHERE id = ?', [
    workplaceId,
  ]);
  return row && toWorkplace(row);
}

export function upsertWorkplaces(connection, workplaces) {
  return upsertRows(connection, 'workplaces', WORKPLACE_FIELDS, workplaces.map(toRow));
}

/**
 * Counts a workplace's dependent records. A future shift starts after `now`, a `{ date, time }`.
 */
export function getWorkplaceUsage(connection, workplaceId, now) {
  return connection.getFirstAsync(
    `SELECT
       (SELECT COUNT(*) FROM shifts WHERE workplaceId = ?1) AS shiftCount,
       (SELECT COUNT(*) FROM shifts WHERE workplaceId = ?1 AND (date, start) > (?2, ?3))
         AS futureShiftCount,
       (SELECT COUNT(*) FROM payslips WHERE workplaceId = ?1) AS payslipCount`,
    [workplaceId, now.date, now.time],
  );
}

/** Foreign keys cascade the delete to the workplace's shifts, templates and payslips. */
export function deleteWorkplaceById(connection, workplaceId) {
  return connection.runAsync('DELETE FROM workplaces WHERE id = ?', [workplaceId]);
}
