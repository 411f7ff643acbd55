// A restore candidate is `{ backup, currentCounts }`: a valid backup that awaits confirmation.
import {
  countAllRecords,
  getAllRecords,
  getRestoreSnapshot,
  replaceAllRecords,
  saveRestoreSnapshot,
} from '../database/backupRepository';
import { updateDeviceState } from '../database/deviceStateRepository';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup } from '../domain/backup';
import { DomainError } from '../domain/DomainError';
import { requestCalendarSync } from './deviceCalendarService';
import { runWrite } from './writeService';

async function createCandidate(database, backupText) {
  return {
    backup: parseBackup(backupText),
    currentCounts: await database.runQuery(countAllRecords),
  };
}

/** Resolves to the candidate in a file that the user picks, or null when they cancel. */
export async function pickRestoreCandidate({ database, fileStorage }) {
  const file = await fileStorage.pickFile();
  if (!file) return null;
  if (file.byteCount > MAX_BACKUP_BYTES)
    throw new DomainError('backupTooLarge', { byteCount: file.byteCount });
  return createCandidate(database, await file.readText());
}

/** Resolves to the candidate that holds the data replaced by the last restore. */
export async function loadUndoCandidate({ database }) {
  return createCandidate(database, await database.runQuery(getRestoreSnapshot));
}

/** Replaces all data with the parsed `backup`, and stores the replaced data in the same transaction. */
export async function restoreBackup(serviceContext, backup) {
  const lastRestoreAt = serviceContext.clock.now().toISOString();
  const replacedShifts = await runWrite(serviceContext, async (connection) => {
    const records = await getAllRecords(connection);
    await saveRestoreSnapshot(connection, serializeBackup(records, lastRestoreAt));
    await replaceAllRecords(connection, backup);
    await updateDeviceState(connection, { hasCompletedOnboarding: true, lastRestoreAt });
    return records.shifts;
  });
  requestCalendarSync(serviceContext, replacedShifts);
}
