import { ALL_DATES } from '../domain/date';
import { COLLECTIONS } from '../domain/schemas/records';
import { listPayslips, upsertPayslips } from './payslipRepository';
import { listRotations, upsertRotations } from './rotationRepository';
import { getSettings, updateSettings } from './settingsRepository';
import { listShiftsInRange, upsertShifts } from './shiftRepository';
import { upsertRows } from './sqlHelpers';
import { listTemplates, upsertTemplates } from './templateRepository';
import { listWorkplaces, upsertWorkplaces } from './workplaceRepository';

export async function getAllRecords(connection) {
  return {
    workplaces: await listWorkplaces(connection),
    shifts: await listShiftsInRange(connection, ALL_DATES),
    templates: await listTemplates(connection),
    rotations: await listRotations(connection),
    payslips: await listPayslips(connection),
    settings: await getSettings(connection),
  };
}

/** Returns the row count of each collection. */
export function countAllRecords(connection) {
  const columns = COLLECTIONS.map((table) => `(SELECT COUNT(*) FROM ${table}) AS ${table}`);
  return connection.getFirstAsync(`SELECT ${columns.join(', ')}`);
}

/** Replaces every record with those of a parsed backup. Settings that it omits are unchanged. */
export async function replaceAllRecords(connection, backup) {
  // Shifts go first: a cascade would delete or unlink them one row at a time.
  for (const table of ['shifts', 'rotations', 'workplaces'])
    await connection.runAsync(`DELETE FROM ${table}`, []);
  await upsertWorkplaces(connection, backup.workplaces);
  await upsertTemplates(connection, backup.templates);
  await upsertRotations(connection, backup.rotations);
  await upsertShifts(connection, backup.shifts);
  await upsertPayslips(connection, backup.payslips);
  await updateSettings(connection, backup.settings);
}

/**
 * Stores the data that a restore replaces: the text of a backup file and its calendar event links.
 */
export function saveRestoreSnapshot(connection, { backupText, eventLinks }) {
  const row = { id: 1, backupText, eventLinks: JSON.stringify(eventLinks) };
  return upsertRows(connection, 'restore_snapshot', Object.keys(row), [row]);
}

export async function getRestoreSnapshot(connection) {
  const row = await connection.getFirstAsync('SELECT * FROM restore_snapshot');
  return { backupText: row.backupText, eventLinks: JSON.parse(row.eventLinks) };
}
