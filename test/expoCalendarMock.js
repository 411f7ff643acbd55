// Imitates expo-calendar/legacy, including the ways in which Android and iOS differ.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const ANDROID_REQUIRED_FIELDS = [
  'title',
  'name',
  'color',
  'ownerAccount',
  'accessLevel',
  'source',
  'isVisible',
  'isSynced',
];
const SOURCES = [
  { id: 'local', type: 'local' },
  { id: 'google', type: 'caldav' },
  { id: 'icloud', type: 'caldav' },
];

export const mockState = {};

export function resetMockState() {
  Object.assign(mockState, {
    calendars: [],
    events: new Map(),
    hidesLocalCalendars: false,
    isCalendarVisible: true,
    permission: 'undetermined',
  });
}

function createError(code) {
  return Object.assign(new Error(code), { code });
}

export async function getCalendarPermissionsAsync() {
  return { status: mockState.permission };
}

export async function requestCalendarPermissionsAsync() {
  mockState.permission = 'granted';
  return getCalendarPermissionsAsync();
}

export async function updateCalendarAsync(calendarId, { isVisible }) {
  mockState.isCalendarVisible = isVisible;
}

export async function deleteCalendarAsync(calendarId) {
  mockState.calendars = mockState.calendars.filter(({ id }) => id !== calendarId);
}

export async function getSourcesAsync() {
  return SOURCES;
}

export async function getDefaultCalendarAsync() {
  return { source: SOURCES[1] };
}

export async function getCalendarsAsync(entityType) {
  if (!isAndroid && !entityType) throw createError('ERR_MISSING_REMINDERS_PERMISSION');
  return mockState.calendars.filter(
    ({ source }) => !(mockState.hidesLocalCalendars && source.type === 'local'),
  );
}

export async function createCalendarAsync(details) {
  const isRefused = isAndroid
    ? ANDROID_REQUIRED_FIELDS.some((field) => !details[field])
    : details.sourceId === 'google';
  if (isRefused) throw createError('ERR_CALENDAR_NOT_SAVED');
  const id = String(mockState.calendars.length + 1);
  mockState.calendars.push({
    source: SOURCES.find((source) => source.id === details.sourceId),
    ...details,
    id,
  });
  return id;
}

export async function getEventAsync(eventId) {
  if (!mockState.events.has(eventId))
    throw createError(isAndroid ? 'E_EVENT_NOT_FOUND' : 'ERR_EVENT_NOT_FOUND');
  return mockState.events.get(eventId);
}

export async function getEventsAsync([calendarId], startDate, endDate) {
  return [...mockState.events.values()]
    .filter(
      (event) => event.calendarId === calendarId && (mockState.isCalendarVisible || !isAndroid),
    )
    .filter((event) =>
      isAndroid
        ? event.startDate >= startDate && event.endDate <= endDate
        : event.endDate > startDate && event.startDate < endDate,
    )
    .map((event) => ({ ...event, startDate: event.startDate.toISOString() }));
}

export async function createEventAsync(calendarId, details) {
  const id = String(100 + mockState.events.size);
  mockState.events.set(id, { ...details, id, calendarId });
  return id;
}

export async function updateEventAsync(eventId, details) {
  const event = mockState.events.get(eventId);
  if (event)
    Object.assign(
      event,
      isAndroid ? { alarms: [] } : { alarms: [], title: '', notes: '' },
      details,
    );
  else if (!isAndroid) throw createError('ERR_EVENT_NOT_FOUND');
}

export async function deleteEventAsync(eventId) {
  if (!mockState.events.delete(eventId) && isAndroid) throw createError('E_EVENT_NOT_DELETED');
}
