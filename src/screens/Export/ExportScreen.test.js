import { screen } from '@testing-library/react-native';
import { createFakeDeviceCalendar } from '../../../dev/deviceCalendar.fake';
import { buildBackup, buildShift } from '../../../test/builders';
import { getButton, openExportScreen, pressButton, selectOption } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';

const shift = buildShift();

async function openExport(adapters) {
  const app = await renderApp({ shifts: [shift], adapters });
  await openExportScreen();
  return app;
}

async function pickEmptyBackup() {
  const app = await openExport();
  app.fileStorage.pickedText = JSON.stringify(buildBackup());
  await pressButton('Restore from a backup');
  return app;
}

it('exports the shifts of the payday that opened it', async () => {
  const { fileStorage } = await renderApp({ shifts: [shift] });
  await pressButton(/Next payday/);
  await pressButton('Export');

  await pressButton('Share PDF');

  expect(fileStorage.files).toMatchObject([{ fileName: 'shimebi-2027-03-01_2027-03-31.pdf' }]);
});

it('offers no export for an empty range', async () => {
  await openExport();

  await selectOption('Range', 'This month');

  expect(screen.getByText(/No shifts in this range/)).toBeOnTheScreen();
  expect(getButton('Share CSV')).toBeDisabled();
});

it.each(['A pay period', 'Custom'])(
  'starts the range "%s" on the displayed work dates',
  async (rangeLabel) => {
    const { fileStorage } = await openExport();

    await selectOption('Range', rangeLabel);
    await pressButton('Share CSV');

    expect(fileStorage.files).toMatchObject([{ fileName: 'shimebi-2027-03-01_2027-03-31.csv' }]);
  },
);

it('shows the progress of a calendar export', async () => {
  const { deviceCalendar } = await renderApp({
    shifts: [shift, buildShift({ date: '2027-03-11' })],
  });
  jest
    .spyOn(deviceCalendar, 'saveEvent')
    .mockResolvedValueOnce('1')
    .mockReturnValue(new Promise(() => {}));
  await openExportScreen();

  await pressButton('Add to phone calendar');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

it('distinguishes an unreadable file from an invalid one', async () => {
  await openExport({ fileStorage: { pickFile: () => Promise.reject(new Error('EIO')) } });

  await pressButton('Restore from a backup');

  expect(screen.getByText('Couldn’t read the backup')).toBeOnTheScreen();
});

it('does not start a running export again', async () => {
  const sharePdf = jest.fn(() => new Promise(() => {}));
  await openExport({ fileStorage: { sharePdf } });

  await pressButton('Share PDF');
  await pressButton('Share PDF');

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

it('repeats a failed export on Retry', async () => {
  const { fileStorage } = await openExport();
  jest.spyOn(fileStorage, 'shareText').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Share CSV');
  await pressButton('Retry');

  expect(fileStorage.files).toMatchObject([{ fileName: 'shimebi-2027-03-01_2027-03-31.csv' }]);
});

it('explains a refused calendar permission', async () => {
  await openExport({ deviceCalendar: createFakeDeviceCalendar({ permissionAnswer: 'denied' }) });

  await pressButton('Add to phone calendar');

  expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
});

it('uses an account calendar after the user agrees', async () => {
  const { deviceCalendar } = await openExport({
    deviceCalendar: createFakeDeviceCalendar({ allowsLocalCalendar: false }),
  });
  await pressButton('Add to phone calendar');

  await pressButton('Create and sync');

  expect(deviceCalendar.events.size).toBe(1);
});

it('shows the file’s counts beside the current ones', async () => {
  await pickEmptyBackup();

  expect(screen.getByLabelText('Shifts: 1 now, 0 after')).toBeOnTheScreen();
});

it('undoes a restore after a restart', async () => {
  const app = await pickEmptyBackup();
  await pressButton('Restore');
  await restartApp(app);
  await openExportScreen();

  await pressButton('Undo last restore');
  await pressButton('Undo restore');

  expect(await listStoredShifts(app)).toMatchObject([shift]);
});
