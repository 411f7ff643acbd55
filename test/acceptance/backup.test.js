import { screen } from '@testing-library/react-native';
import { buildSampleBackup } from '../../dev/data/sampleBackup';
import { countAllRecords, getAllRecords } from '../../src/database/backupRepository';
import { buildShift } from '../builders';
import { openExportScreen, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

describe('acceptance check 9: a backup restores after the app data is deleted', () => {
  it('restores every count', async () => {
    const { fileStorage } = await renderApp(buildSampleBackup('en'));
    await openExportScreen();
    await pressButton('Save a backup');
    screen.unmount();

    const newApp = await renderApp({ isFreshInstall: true });
    newApp.fileStorage.pickedText = fileStorage.files[0].text;
    await pressButton('Restore from a backup');
    await pressButton('Restore');

    expect(await countAllRecords(newApp.connection)).toEqual({
      workplaces: 2,
      shifts: 127,
      templates: 4,
      rotations: 1,
      payslips: 0,
    });
  });
});

describe('acceptance check 10: a text file is not restored', () => {
  it('shows an error and changes nothing', async () => {
    const { fileStorage, connection } = await renderApp({ shifts: [buildShift()] });
    const expected = await getAllRecords(connection);
    await openExportScreen();

    fileStorage.pickedText = 'milk, eggs, rice';
    await pressButton('Restore from a backup');

    expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
    expect(await getAllRecords(connection)).toEqual(expected);
  });
});
