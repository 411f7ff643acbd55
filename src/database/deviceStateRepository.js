// Device state describes this installation, so no backup contains it.
import { getKeyValues, upsertKeyValues } from './sqlHelpers';

const DEFAULT_DEVICE_STATE = {
  hasCompletedOnboarding: false,
  hasRequestedPermission: false,
  calendarId: null,
  // `{ createdAt, action }` of a restore snapshot with data; restoring it is an `undo` or a `redo`.
  snapshot: null,
  // The date of the oldest change without a backup, or of the reminder's last dismissal.
  backupReminderStartDate: null,
};

export async function getDeviceState(connection) {
  return { ...DEFAULT_DEVICE_STATE, ...(await getKeyValues(connection, 'device_state')) };
}

/** Writes the keys present in `changedState` and leaves the others unchanged. */
export function updateDeviceState(connection, changedState) {
  return upsertKeyValues(connection, 'device_state', changedState);
}

/** Sets `backupReminderStartDate` unless it already has a value. */
export function initializeBackupReminderStartDate(connection, date) {
  return connection.runAsync(
    `INSERT INTO device_state (key, value) VALUES ('backupReminderStartDate', json_quote(?))
     ON CONFLICT DO UPDATE SET value = excluded.value WHERE value = 'null'`,
    [date],
  );
}
