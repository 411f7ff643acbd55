// The text appears on the lock screen, so it has no amount. Delivery can be late, so it has
// absolute dates and times.
import { formatDate } from './date';
import { joinDetails } from './text';
import { formatTimeRange } from './time';
import { formatWorkplaceNames } from './workplace';

function formatShiftContent({ shift, workplace }, t) {
  return {
    title: t('reminder.shiftTitle', { name: workplace.name }),
    body: joinDetails(formatDate(shift.date, t), formatTimeRange(shift, t)),
    target: { shiftId: shift.id },
  };
}

function formatPaydayContent({ paymentDate, workplaces }, t) {
  return {
    title: t('reminder.paydayTitle', { date: formatDate(paymentDate, t) }),
    body: formatWorkplaceNames(workplaces, t),
    target: { paymentDate },
  };
}

/** Returns the `Notifier` item of a reminder: `{ id, timestamp, channel, title, body, target }`. */
export function formatReminder(reminder, t) {
  const { id, kind, timestamp } = reminder;
  const formatContent = kind === 'shift' ? formatShiftContent : formatPaydayContent;
  return {
    id,
    timestamp,
    channel: { id: kind, name: t(`reminder.channels.${kind}`) },
    ...formatContent(reminder, t),
  };
}
