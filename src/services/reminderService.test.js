import { buildCafe, buildShift, buildWorkplace, CAFE_ID } from '../../test/builders';
import { createTestContext } from '../../test/testAdapters';
import { listDates } from '../domain/date';
import { createI18n } from '../i18n';
import { syncReminders } from './reminderService';
import { saveShift } from './shiftService';

const { t } = createI18n('en');
const nightShift = buildShift({ date: '2027-04-06', start: '22:00', end: '07:00' });

async function listScheduledItems(options) {
  const context = await createTestContext(options);
  await syncReminders(context, t);
  return context.notifier.items;
}

function getTimestamps(items) {
  return items.map(({ timestamp }) => new Date(timestamp));
}

it('describes a shift and its payday with absolute times and no amount', async () => {
  expect(await listScheduledItems({ shifts: [nightShift] })).toMatchObject([
    { title: 'Shift at Hospital', body: 'Tue, Apr 6 · 22:00–07:00' },
    { title: 'Payday Tue, May 25', body: 'Hospital' },
  ]);
});

it('fires at the lead time and at the payday reminder time', async () => {
  const items = await listScheduledItems({
    shifts: [nightShift],
    settings: { shiftLeadMin: 30, paydayReminderTime: '07:15' },
  });

  expect(getTimestamps(items)).toEqual([
    new Date(2027, 3, 6, 21, 30),
    new Date(2027, 4, 25, 7, 15),
  ]);
});

it('keeps the earliest 60 of shifts and paydays together', async () => {
  const shifts = listDates({ startDate: '2027-04-07', endDate: '2027-08-31' }).map((date) =>
    buildShift({ date }),
  );

  const items = await listScheduledItems({ shifts });

  expect(items).toHaveLength(60);
  expect(items.at(-1).target).toEqual({ shiftId: shifts[58].id });
});

it('omits a shift whose lead time is already past', async () => {
  const items = await listScheduledItems({ shifts: [nightShift], now: '2027-04-06 21:00' });

  expect(items).toMatchObject([{ id: 'payday-2027-05-25' }]);
});

it('omits today’s payday once its reminder time is past', async () => {
  expect(await listScheduledItems({ shifts: [buildShift()], now: '2027-04-25 09:01' })).toEqual([]);
});

// `npm test` also runs this file in America/Los_Angeles, where clocks advance on March 14, 2027.
it('keeps the clock time for a one-day lead across a daylight saving change', async () => {
  const items = await listScheduledItems({
    now: '2027-03-01 12:00',
    shifts: [buildShift({ date: '2027-03-14' })],
    settings: { shiftLeadMin: 1440, paydayReminder: false },
  });

  expect(getTimestamps(items)).toEqual([new Date(2027, 2, 13, 9)]);
});

it('has one reminder for two workplaces on one payday', async () => {
  const items = await listScheduledItems({
    workplaces: [buildWorkplace(), buildCafe({ payDay: 25 })],
    shifts: [buildShift(), buildShift({ workplaceId: CAFE_ID })],
  });

  expect(items).toMatchObject([{ body: 'Hospital, Cafe' }]);
});

it('has no reminder when both kinds are off', async () => {
  expect(
    await listScheduledItems({
      shifts: [nightShift],
      settings: { shiftLeadMin: 0, paydayReminder: false },
    }),
  ).toEqual([]);
});

it('does not ask for permission while there is nothing to remind of', async () => {
  const context = await createTestContext();

  await syncReminders(context, t);

  expect(context.notifier.permission).toBe('undetermined');
});

it('ends with the newer set when an earlier run is slow', async () => {
  const context = await createTestContext({ shifts: [nightShift] });
  const { notifier } = context;
  let laterSync;
  jest.spyOn(notifier, 'schedule').mockImplementationOnce(async (items) => {
    await saveShift(context, { ...nightShift, start: '23:00' });
    laterSync = syncReminders(context, t);
    await new Promise((resolve) => setTimeout(resolve, 0));
    notifier.items = items;
  });

  await syncReminders(context, t);
  await laterSync;

  expect(notifier.items[0].body).toBe('Tue, Apr 6 · 23:00–07:00');
});
