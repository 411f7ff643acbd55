import { Platform } from 'react-native';
import { createEventAsync, mockState, resetMockState } from '../../test/expoCalendarMock';
import { deviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar/legacy', () => jest.requireActual('../../test/expoCalendarMock'));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Tokyo' }] }));

const APRIL = { startDate: '2027-04-01', endDate: '2027-04-30' };
const event = {
  title: 'Hospital',
  notes: 'Ward 3',
  startDate: new Date(2027, 3, 30, 22),
  endDate: new Date(2027, 4, 1, 7),
};

beforeEach(resetMockState);

it.each([
  ['permissionStatus', 'undetermined'],
  ['requestPermission', 'granted'],
])('resolves %s to the status %s', async (methodName, expected) => {
  expect(await deviceCalendar[methodName]()).toBe(expected);
});

describe('the dedicated calendar', () => {
  it('is found again without a stored id', async () => {
    await deviceCalendar.createCalendar({ allowsAccountCalendar: false });

    expect(await deviceCalendar.findCalendarId(null)).toBe('1');
  });

  it('is not found after the user deletes it', async () => {
    expect(await deviceCalendar.findCalendarId('1')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('is not confused with a calendar that reuses its id', async () => {
      mockState.calendars.push({ id: '1', name: 'Family', source: { name: 'account' } });

      expect(await deviceCalendar.findCalendarId('1')).toBeNull();
    });
  } else {
    it('is not created in an account without consent', async () => {
      mockState.hidesLocalCalendars = true;

      expect(await deviceCalendar.createCalendar({ allowsAccountCalendar: false })).toBeNull();
    });

    it('is created in the first account that accepts it, with consent', async () => {
      await deviceCalendar.createCalendar({ allowsAccountCalendar: true });

      expect(mockState.calendars).toMatchObject([{ sourceId: 'icloud' }]);
    });
  }
});

describe('events', () => {
  it('updates every field, with the time zone', async () => {
    const eventId = await deviceCalendar.saveEvent('1', null, event);

    await deviceCalendar.saveEvent('1', eventId, { ...event, title: 'Clinic' });

    expect([...mockState.events.values()]).toMatchObject([
      { title: 'Clinic', notes: 'Ward 3\n#Shimebi', timeZone: 'Asia/Tokyo' },
    ]);
  });

  it('keeps the user’s alerts through an update', async () => {
    const eventId = await createEventAsync('1', { ...event, alarms: [{ relativeOffset: -30 }] });

    await deviceCalendar.saveEvent('1', eventId, event);

    expect(mockState.events.get(eventId).alarms).toEqual([{ relativeOffset: -30 }]);
  });

  it('lists the events of a calendar that the user has hidden', async () => {
    const eventId = await deviceCalendar.saveEvent('1', null, event);
    mockState.isCalendarVisible = false;

    expect(await deviceCalendar.listEventIds('1', APRIL)).toEqual([eventId]);
  });

  it('recreates a missing event', async () => {
    const eventId = await deviceCalendar.saveEvent('1', '999', event);

    expect([...mockState.events.keys()]).toEqual([eventId]);
  });

  it('ignores the deletion of a missing event', async () => {
    await expect(deviceCalendar.deleteEvent('1', '999')).resolves.toBeUndefined();
  });

  it.each(['saveEvent', 'deleteEvent'])(
    'does not let %s change an event of another calendar',
    async (methodName) => {
      const eventId = await createEventAsync('2', { title: 'Dentist' });

      await deviceCalendar[methodName]('1', eventId, event);

      expect(mockState.events.get(eventId).title).toBe('Dentist');
    },
  );

  it('lists an overnight event only in the range where it starts', async () => {
    const eventId = await deviceCalendar.saveEvent('1', null, event);

    expect(await deviceCalendar.listEventIds('1', APRIL)).toEqual([eventId]);
    expect(
      await deviceCalendar.listEventIds('1', { startDate: '2027-05-01', endDate: '2027-05-31' }),
    ).toEqual([]);
  });

  it('does not list an event that the user added to the calendar', async () => {
    await createEventAsync('1', event);

    expect(await deviceCalendar.listEventIds('1', APRIL)).toEqual([]);
  });
});
