// These functions throw when they are imported from the package root.
import * as Calendar from 'expo-calendar/legacy';
import { getCalendars as getLocaleCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { isDateInRange, offsetDate } from '../domain/date';
import { parseTimestamp, toInstant } from '../domain/time';
import { createCalendar, findCalendarId } from './dedicatedCalendar';

const EVENT_NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
// Distinguishes the app's events from any that the user adds to the same calendar.
const NOTES_SIGNATURE = '#Shimebi';
// iOS truncates a query to its first four years.
const MAX_QUERY_DAYS = 1000;

async function getPermissionStatus() {
  return (await Calendar.getCalendarPermissionsAsync()).status;
}

async function requestPermission() {
  return (await Calendar.requestCalendarPermissionsAsync()).status;
}

// Android ids are device-wide integers without an ownership check, and both platforms report
// success for some operations on a missing event.
async function findEvent(calendarId, eventId) {
  try {
    const event = await Calendar.getEventAsync(eventId);
    return event.calendarId === calendarId ? event : null;
  } catch (error) {
    if (EVENT_NOT_FOUND_CODES.includes(error.code)) return null;
    throw error;
  }
}

/**
 * Updates the event, or creates it when `eventId` is null or not in the calendar. Resolves to its
 * id.
 */
async function saveEvent(calendarId, eventId, event) {
  const [{ timeZone }] = getLocaleCalendars();
  const details = { ...event, notes: `${event.notes}\n${NOTES_SIGNATURE}`.trim(), timeZone };
  const storedEvent = eventId && (await findEvent(calendarId, eventId));
  if (!storedEvent) return Calendar.createEventAsync(calendarId, details);
  // An update erases the alerts and the location that the user added unless it repeats them.
  const { alarms, location } = storedEvent;
  await Calendar.updateEventAsync(eventId, {
    ...details,
    alarms: alarms ?? [],
    location: location ?? '',
  });
  return eventId;
}

async function deleteEvent(calendarId, eventId) {
  if (await findEvent(calendarId, eventId)) await Calendar.deleteEventAsync(eventId);
}

/** Resolves to the ids of the app's events that start in `range`. */
async function listEventIds(calendarId, range) {
  // Android lists no event of a hidden calendar.
  if (Platform.OS === 'android')
    await Calendar.updateCalendarAsync(calendarId, { isVisible: true });
  const eventIds = new Set();
  for (let date = range.startDate; date <= range.endDate; date = offsetDate(date, MAX_QUERY_DAYS)) {
    // Android omits an event that ends after the queried interval, as an overnight one can.
    const queryEnd = toInstant(offsetDate(date, MAX_QUERY_DAYS + 1), '00:00');
    for (const event of await Calendar.getEventsAsync(
      [calendarId],
      toInstant(date, '00:00'),
      queryEnd,
    )) {
      if (
        event.notes?.includes(NOTES_SIGNATURE) &&
        isDateInRange(parseTimestamp(event.startDate).date, range)
      )
        eventIds.add(event.id);
    }
  }
  return [...eventIds];
}

export const deviceCalendar = {
  permissionStatus: getPermissionStatus,
  requestPermission,
  findCalendarId,
  createCalendar,
  saveEvent,
  deleteEvent,
  listEventIds,
};
