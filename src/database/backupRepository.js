import { upsertPayslips } from './payslipRepository';
import { upsertRotations } from './rotationRepository';
import { updateSettings } from './settingsRepository';
import { upsertShifts } from './shiftRepository';
import { upsertTemplates } from './templateRepository';
import { upsertWorkplaces } from './workplaceRepository';

/** Writes every record of a parsed backup, referenced tables first. */
export async function insertBackupRecords(connection, backup) {
  await upsertWorkplaces(connection, backup.workplaces);
  await upsertTemplates(connection, backup.templates);
  await upsertRotations(connection, backup.rotations);
  await upsertShifts(connection, backup.shifts);
  await upsertPayslips(connection, backup.payslips);
  await updateSettings(connection, backup.settings);
}
