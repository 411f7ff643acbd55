import { isDateInRange, toDateString } from '../src/domain/date';

/**
 * An in-memory `DeviceCalendar`. `events` maps each id to its event. `permissionAnswer` is the
 * result of the permission prompt, and `allowsLocalCalendar` false imitates an iPhone with iCloud.
 */
export function createFakeDeviceCalendar({
  permissionAnswer = 'granted',
  allowsLocalCalendar = true,
} = {}) {
  const events = new Map();
  let permission = permissionAnswer === 'denied' ? 'denied' : 'undetermined';
  let dedicatedCalendarId = null;
  let eventCount = 0;

  return {
    events,
    permissionStatus: async () => permission,
    async requestPermission() {
      permission = permissionAnswer;
      return permission;
    },
    findCalendarId: async () => dedicatedCalendarId,
    async createCalendar({ allowsAccountCalendar }) {
      if (allowsLocalCalendar || allowsAccountCalendar) dedicatedCalendarId = 'calendar-1';
      return dedicatedCalendarId;
    },
    async saveEvent(calendarId, eventId, event) {
      eventCount += 1;
      const savedEventId = events.has(eventId) ? eventId : `event-${eventCount}`;
      events.set(savedEventId, event);
      return savedEventId;
    },
    async deleteEvent(calendarId, eventId) {
      events.delete(eventId);
    },
    listEventIds: async (calendarId, range) =>
      [...events.keys()].filter((eventId) =>
        isDateInRange(toDateString(events.get(eventId).startDate), range),
      ),
  };
}
