import { initializeBackupReminderStartDate } from '../database/deviceStateRepository';
import { getTotalChangeCount } from '../database/sqlHelpers';
import { toDateString } from '../domain/date';

/** Runs `callback(connection)` as a transaction that changes the user's records or settings. */
export function runWrite({ database, clock }, callback) {
  const today = toDateString(clock.now());
  return database.runTransaction(async (connection) => {
    const initialChangeCount = await getTotalChangeCount(connection);
    const result = await callback(connection);
    if ((await getTotalChangeCount(connection)) > initialChangeCount)
      await initializeBackupReminderStartDate(connection, today);
    return result;
  });
}
