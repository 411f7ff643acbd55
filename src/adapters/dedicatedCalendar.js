import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../constants/colors';

const CALENDAR_NAME = 'Shimebi';
const COMMON_DETAILS = { title: CALENDAR_NAME, color: LIGHT_COLORS.primary };
// Android writes an omitted field as null into a NOT NULL column.
const ANDROID_DETAILS = {
  name: CALENDAR_NAME,
  ownerAccount: CALENDAR_NAME,
  accessLevel: 'owner',
  source: { name: CALENDAR_NAME, isLocalAccount: true },
  isVisible: true,
  isSynced: true,
};

// Without the entity type, iOS also demands the reminders permission.
function listCalendars() {
  return Calendar.getCalendarsAsync('event');
}

/** Resolves to the id of the app's calendar, or null. It is also found after a reinstall. */
export async function findCalendarId(storedCalendarId) {
  const calendars = await listCalendars();
  // Android reuses the ids of deleted calendars, so a stored id proves nothing there.
  const calendar =
    Platform.OS === 'android'
      ? calendars.find(
          ({ name, source }) => name === CALENDAR_NAME && source.name === CALENDAR_NAME,
        )
      : (calendars.find(({ id }) => id === storedCalendarId) ??
        calendars.find(({ title, source }) => title === CALENDAR_NAME && source.type === 'local'));
  return calendar?.id ?? null;
}

/**
 * Resolves to null when the source refuses the calendar, or hides it as iCloud does with local
 * ones.
 */
async function createIosCalendar(sourceId) {
  const calendarId = await Calendar.createCalendarAsync({
    ...COMMON_DETAILS,
    entityType: 'event',
    sourceId,
  }).catch(() => null);
  if (calendarId === null || (await listCalendars()).some(({ id }) => id === calendarId))
    return calendarId;
  // A hidden calendar may not be deletable either.
  await Calendar.deleteCalendarAsync(calendarId).catch(() => {});
  return null;
}

/**
 * Resolves to the calendar's id, or null when only a syncing one is possible and that is not
 * allowed.
 */
export async function createCalendar({ allowsAccountCalendar }) {
  if (Platform.OS === 'android')
    return Calendar.createCalendarAsync({ ...COMMON_DETAILS, ...ANDROID_DETAILS });

  const sources = await Calendar.getSourcesAsync();
  if (!allowsAccountCalendar) {
    const localSource = sources.find(({ type }) => type === 'local');
    return localSource ? createIosCalendar(localSource.id) : null;
  }

  // The account already has the calendar after a reinstall or a move to a new phone.
  const syncedCalendar = (await listCalendars()).find(
    ({ title, allowsModifications }) => title === CALENDAR_NAME && allowsModifications,
  );
  if (syncedCalendar) return syncedCalendar.id;

  const { source: defaultSource } = await Calendar.getDefaultCalendarAsync();
  for (const source of [defaultSource, ...sources.filter(({ type }) => type === 'caldav')]) {
    const calendarId = await createIosCalendar(source.id);
    if (calendarId) return calendarId;
  }
  throw new Error(`None of ${sources.length} calendar sources accepts a new calendar`);
}
