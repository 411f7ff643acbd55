import { replaceAllRecords } from '../src/database/backupRepository';
import { createDatabase } from '../src/database/database';
import { updateDeviceState } from '../src/database/deviceStateRepository';
import { updateSettings } from '../src/database/settingsRepository';
import { parseBackup } from '../src/domain/backup';

/** Migrates an empty database and fills it as if the user had entered `backup` on this device. */
export function seedDatabase(emptyConnection, backup) {
  const { adsRemoved, lastBackupAt = null } = backup.settings;
  return createDatabase(async () => emptyConnection).runTransaction(async (connection) => {
    await replaceAllRecords(connection, parseBackup(JSON.stringify(backup)));
    await updateSettings(connection, { adsRemoved, lastBackupAt });
    await updateDeviceState(connection, { hasCompletedOnboarding: true });
  });
}
