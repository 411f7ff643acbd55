import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { groupBy, indexById, sortBy } from './collections';
import { MINUTES_PER_DAY, toInstant } from './time';

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDERS = 60;

/**
 * Across a daylight saving change, whole days keep the clock time and shorter offsets the elapsed
 * time.
 */
export function offsetInstant(instant, offsetMin) {
  return offsetMin % MINUTES_PER_DAY === 0
    ? addDays(instant, offsetMin / MINUTES_PER_DAY)
    : addMinutes(instant, offsetMin);
}

function listShiftReminders(shifts, workplaces, { shiftLeadMin }) {
  if (shiftLeadMin === 0) return [];
  const workplacesById = indexById(workplaces);
  return shifts.map((shift) => ({
    id: `shift-${shift.id}`,
    kind: 'shift',
    timestamp: offsetInstant(toInstant(shift.date, shift.start), -shiftLeadMin).getTime(),
    shift,
    workplace: workplacesById.get(shift.workplaceId),
  }));
}

function listPaydayReminders(payments, { paydayReminder, paydayReminderTime }) {
  if (!paydayReminder) return [];
  return [...groupBy(payments, ({ paymentDate }) => paymentDate)].map(
    ([paymentDate, datePayments]) => ({
      id: `payday-${paymentDate}`,
      kind: 'payday',
      timestamp: toInstant(paymentDate, paydayReminderTime).getTime(),
      paymentDate,
      workplaces: datePayments.map(({ workplace }) => workplace),
    }),
  );
}

/**
 * Returns the next MAX_REMINDERS reminders after the `Date` `now`, earliest first. `payments` holds
 * one `{ paymentDate, workplace }` per date on which a workplace pays for shifts.
 */
export function listNextReminders({ shifts, payments, workplaces, settings, now }) {
  const reminders = [
    ...listShiftReminders(shifts, workplaces, settings),
    ...listPaydayReminders(payments, settings),
  ];
  const futureReminders = reminders.filter(({ timestamp }) => timestamp > now.getTime());
  return sortBy(futureReminders, ({ timestamp }) => timestamp).slice(0, MAX_REMINDERS);
}
