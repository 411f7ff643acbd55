import { initializeBackupReminderStartDate } from '../database/deviceStateRepository';
import { toDateString } from '../domain/date';

/** Runs `callback(connection)` as a transaction that changes the user's records or settings. */
export function runWrite({ database, clock }, callback) {
  const today = toDateString(clock.now());
  return database.runTransaction(async (connection) => {
    await initializeBackupReminderStartDate(connection, today);
    return callback(connection);
  });
}
