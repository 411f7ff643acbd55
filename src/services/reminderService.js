import { getSettings } from '../database/settingsRepository';
import { listNextShifts, listShiftsByIds } from '../database/shiftRepository';
import { listWorkplaces } from '../database/workplaceRepository';
import { toDateString } from '../domain/date';
import { listNextReminders, MAX_REMINDERS, offsetInstant } from '../domain/reminders';
import { toWallClock } from '../domain/time';
import { formatReminder } from '../formatters/reminder';
import { readPayday, readPaymentDatesWithShifts } from './paydayService';
import { getNotificationPermission, requestNotificationPermission } from './permissionService';

// A wall-clock start can differ from its instant by this much at a daylight saving change.
const DAYLIGHT_SAVING_MIN = 60;

export function loadReminders({ database, clock }) {
  const now = clock.now();
  return database.runQuery(async (connection) => {
    const settings = await getSettings(connection);
    const workplaces = await listWorkplaces(connection);
    const searchStart = toWallClock(
      offsetInstant(now, settings.shiftLeadMin - DAYLIGHT_SAVING_MIN),
    );
    // Twice the limit, because the reminders of the first of these shifts can be past.
    const shifts = await listNextShifts(connection, searchStart, 2 * MAX_REMINDERS);
    const payments = [];
    for (const workplace of workplaces) {
      // One more than the limit, because the reminder for today may be past.
      const paymentDates = await readPaymentDatesWithShifts(connection, workplace, {
        today: toDateString(now),
        minCount: MAX_REMINDERS + 1,
      });
      payments.push(...paymentDates.map((paymentDate) => ({ paymentDate, workplace })));
    }
    return listNextReminders({ shifts, payments, workplaces, settings, now });
  });
}

/**
 * Makes the pending notifications equal the next reminders. Runs are queued and each reads the
 * database when it starts, so an earlier run cannot overwrite the result of a later change.
 */
export function syncReminders(serviceContext, t) {
  const { notifier, enqueueReminderTask } = serviceContext;
  return enqueueReminderTask(async () => {
    const reminders = await loadReminders(serviceContext);
    if (reminders.length === 0) return notifier.cancelAll();
    if ((await getNotificationPermission(serviceContext)) === 'undetermined')
      await requestNotificationPermission(serviceContext);
    return notifier.schedule(reminders.map((reminder) => formatReminder(reminder, t)));
  });
}

/** Resolves to whether the shift or payday of a reminder still exists. */
export function hasReminderTarget({ database }, { shiftId, paymentDate }) {
  return database.runQuery(async (connection) => {
    if (shiftId) return (await listShiftsByIds(connection, [shiftId])).length > 0;
    const payday = await readPayday(connection, await listWorkplaces(connection), paymentDate);
    return payday?.totals.shiftCount > 0;
  });
}
