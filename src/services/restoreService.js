// A restore candidate is a valid backup that awaits confirmation: `{ backup, currentCounts }`,
// and for the snapshot of the last restore also `isSnapshot` and `eventLinks`.
import {
  countAllRecords,
  getAllRecords,
  getRestoreSnapshot,
  replaceAllRecords,
  saveRestoreSnapshot,
} from '../database/backupRepository';
import { getDeviceState, updateDeviceState } from '../database/deviceStateRepository';
import { updateCalendarEventIds } from '../database/shiftRepository';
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
  try {
    if (file.byteCount > MAX_BACKUP_BYTES) throw new DomainError('backupTooLarge');
    return await createCandidate(database, await file.readText());
  } finally {
    file.deleteCopy();
  }
}

/** Resolves to the candidate that holds the data replaced by the last restore. */
export async function loadSnapshotCandidate({ database }) {
  const { backupText, eventLinks } = await database.runQuery(getRestoreSnapshot);
  return { ...(await createCandidate(database, backupText)), isSnapshot: true, eventLinks };
}

function listEventLinks(shifts) {
  return shifts
    .filter((shift) => shift.calendarEventId)
    .map(({ id, calendarEventId }) => ({ id, calendarEventId }));
}

/** Replaces all data with a candidate's, and stores the replaced data in the same transaction. */
export async function restoreBackup(
  serviceContext,
  { backup, isSnapshot = false, eventLinks = [] },
) {
  const createdAt = serviceContext.clock.now().toISOString();
  const replacedLinks = await runWrite(serviceContext, async (connection) => {
    const records = await getAllRecords(connection);
    const currentLinks = listEventLinks(records.shifts);
    await saveRestoreSnapshot(connection, {
      backupText: serializeBackup(records, createdAt),
      eventLinks: currentLinks,
    });
    await replaceAllRecords(connection, backup);
    await updateCalendarEventIds(connection, currentLinks);

    const isUndo = isSnapshot && (await getDeviceState(connection)).snapshot.action === 'undo';
    const snapshot =
      records.workplaces.length > 0 ? { createdAt, action: isUndo ? 'redo' : 'undo' } : null;
    await updateDeviceState(connection, { hasCompletedOnboarding: true, snapshot });
    return currentLinks;
  });
  requestCalendarSync(serviceContext, [...eventLinks, ...replacedLinks]);
}
