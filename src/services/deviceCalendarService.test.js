import { createFakeDeviceCalendar } from '../../dev/deviceCalendar.fake';
import {
  buildBackup,
  buildCafe,
  buildShift,
  buildTemplate,
  buildWorkplace,
  CAFE_ID,
  HOSPITAL_ID,
} from '../../test/builders';
import { createTestContext, listStoredShifts } from '../../test/testAdapters';
import { exportToCalendar } from './deviceCalendarService';
import { applyTemplate } from './planningService';
import { loadSnapshotCandidate, restoreBackup } from './restoreService';
import { commitShiftChanges } from './shiftChangeService';
import { deleteShifts, deleteShiftsOnDates, saveShift } from './shiftService';
import { deleteWorkplace, saveWorkplace } from './workplaceService';

const shift = buildShift({ date: '2027-04-10', start: '22:00', end: '07:00' });
const template = buildTemplate({ start: '20:00', end: '23:00' });

function exportApril(context, workplaceId = null) {
  return exportToCalendar(context, {
    selection: { range: { startDate: '2027-04-01', endDate: '2027-04-30' }, workplaceId },
  });
}

async function createExportedContext() {
  const context = await createTestContext({
    workplaces: [buildWorkplace(), buildCafe()],
    shifts: [shift],
    templates: [template],
  });
  await exportApril(context);
  return context;
}

/** Resolves to the events once every requested sync has finished. */
function listEvents({ enqueueCalendarTask, deviceCalendar }) {
  return enqueueCalendarTask(() => [...deviceCalendar.events.values()]);
}

describe('exportToCalendar', () => {
  it('ends an overnight event on the next day', async () => {
    expect(await listEvents(await createExportedContext())).toMatchObject([
      {
        title: 'Hospital',
        startDate: new Date(2027, 3, 10, 22),
        endDate: new Date(2027, 3, 11, 7),
      },
    ]);
  });

  it.each([
    ['a first export', async () => {}],
    [
      'a restore',
      (context) => restoreBackup(context, { backup: buildBackup({ shifts: [shift] }) }),
    ],
    [
      'the event ids were lost',
      ({ connection }) => connection.execAsync('UPDATE shifts SET calendarEventId = NULL'),
    ],
    ['the user deleted the event', async ({ deviceCalendar }) => deviceCalendar.events.clear()],
  ])('leaves exactly one event after %s', async (description, changeState) => {
    const context = await createExportedContext();
    await changeState(context);

    await exportApril(context);

    expect(await listEvents(context)).toHaveLength(1);
  });

  it('keeps the events of a workplace that is not selected', async () => {
    const context = await createExportedContext();

    await exportApril(context, CAFE_ID);

    expect(await listEvents(context)).toHaveLength(1);
  });

  it('finishes on a second run after a failure', async () => {
    const context = await createTestContext({
      shifts: [shift, buildShift({ date: '2027-04-12' })],
    });
    const { saveEvent } = context.deviceCalendar;
    jest
      .spyOn(context.deviceCalendar, 'saveEvent')
      .mockImplementationOnce(saveEvent)
      .mockRejectedValueOnce(new Error('injected failure'));
    await expect(exportApril(context)).rejects.toThrow('injected failure');

    await exportApril(context);

    expect(await listEvents(context)).toHaveLength(2);
  });

  it.each([
    [{ permissionAnswer: 'denied' }, 'denied'],
    [{ allowsLocalCalendar: false }, 'needsAccountCalendar'],
  ])('exports nothing with %j', async (options, status) => {
    const context = await createTestContext({
      shifts: [shift],
      adapters: { deviceCalendar: createFakeDeviceCalendar(options) },
    });

    expect(await exportApril(context)).toEqual({ status });
    expect(await listEvents(context)).toEqual([]);
  });
});

describe('an exported shift', () => {
  it('updates its event when it is edited', async () => {
    const context = await createExportedContext();

    await saveShift(context, { ...shift, note: 'Ward 3' });

    expect(await listEvents(context)).toMatchObject([{ notes: 'Ward 3' }]);
  });

  it('updates its event when its workplace is renamed', async () => {
    const context = await createExportedContext();

    await saveWorkplace(context, { workplace: buildWorkplace({ name: 'Clinic' }) });

    expect(await listEvents(context)).toMatchObject([{ title: 'Clinic' }]);
  });

  it.each([
    ['the editor', (context) => deleteShifts(context, [shift])],
    ['multi-select', (context) => deleteShiftsOnDates(context, [shift.date])],
    [
      'an overwrite',
      (context) =>
        applyTemplate(context, { template, dates: [shift.date], conflictPolicy: 'overwrite' }),
    ],
    [
      'archiving',
      (context) =>
        saveWorkplace(context, {
          workplace: buildWorkplace({ archived: true }),
          deletesFutureShifts: true,
        }),
    ],
    ['its workplace', (context) => deleteWorkplace(context, HOSPITAL_ID)],
    ['a restore', (context) => restoreBackup(context, { backup: buildBackup() })],
  ])('loses its event when it is deleted through %s', async (description, deleteShift) => {
    const context = await createExportedContext();

    await deleteShift(context);

    expect(await listEvents(context)).toEqual([]);
  });

  it('loses its event when its creation is undone', async () => {
    const context = await createTestContext();
    const { inverseChanges } = await saveShift(context, shift);
    await exportApril(context);

    await commitShiftChanges(context, inverseChanges);

    expect(await listEvents(context)).toEqual([]);
  });

  it('has one event after its deletion is undone', async () => {
    const context = await createExportedContext();
    const { inverseChanges } = await deleteShifts(context, [shift]);

    await commitShiftChanges(context, inverseChanges);

    expect(await listEvents(context)).toHaveLength(1);
  });

  it('has one event after a restore that removed it is undone', async () => {
    const context = await createExportedContext();
    await restoreBackup(context, { backup: buildBackup() });

    await restoreBackup(context, await loadSnapshotCandidate(context));

    expect(await listEvents(context)).toHaveLength(1);
  });

  it('is saved although the calendar fails', async () => {
    const context = await createExportedContext();
    jest
      .spyOn(context.deviceCalendar, 'saveEvent')
      .mockRejectedValue(new Error('injected failure'));

    await saveShift(context, { ...shift, note: 'Ward 3' });

    expect(await listEvents(context)).toMatchObject([{ notes: '' }]);
    expect(await listStoredShifts(context)).toMatchObject([{ note: 'Ward 3' }]);
  });
});
