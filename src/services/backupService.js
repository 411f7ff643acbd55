import { getAllRecords } from '../database/backupRepository';
import { updateDeviceState } from '../database/deviceStateRepository';
import { updateSettings } from '../database/settingsRepository';
import { serializeBackup } from '../domain/backup';
import { padTwoDigits, toDateString } from '../domain/date';

async function createBackupFile({ database, clock }) {
  const now = clock.now();
  const records = await database.runQuery(getAllRecords);
  // The time keeps names unique; a directory rejects or renames a duplicate.
  const time = [now.getHours(), now.getMinutes(), now.getSeconds()].map(padTwoDigits).join('');
  return {
    fileName: `shimebi-backup-${toDateString(now)}-${time}.json`,
    text: serializeBackup(records, now.toISOString()),
  };
}

/** Saves a backup into a directory that the user picks. Resolves to false when they cancel. */
export async function saveBackup(serviceContext) {
  const { database, clock, fileStorage } = serviceContext;
  if (!(await fileStorage.saveToDirectory(await createBackupFile(serviceContext)))) return false;
  const lastBackupAt = clock.now().toISOString();
  const recording = database.runTransaction(async (connection) => {
    await updateSettings(connection, { lastBackupAt });
    await updateDeviceState(connection, { backupReminderStartDate: null });
  });
  // The file is complete even when a failing database cannot record it.
  await recording.catch(() => {});
  return true;
}

/** Does not set `lastBackupAt`, because a cancelled share looks the same as a completed one. */
export async function shareBackup(serviceContext) {
  await serviceContext.fileStorage.shareText(await createBackupFile(serviceContext));
}

export function postponeBackupReminder({ database, clock }) {
  const backupReminderStartDate = toDateString(clock.now());
  return database.runTransaction((connection) =>
    updateDeviceState(connection, { backupReminderStartDate }),
  );
}
