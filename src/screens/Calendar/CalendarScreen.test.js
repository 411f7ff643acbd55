import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildSampleBackup } from '../../../dev/data/sampleBackup';
import { injectWriteFailure } from '../../../dev/writeFailure';
import { buildShift, buildTemplate } from '../../../test/builders';
import {
  fillField,
  getButton,
  longPressButton,
  openTab,
  pressAndroidBackButton,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';

const DAY_CELL_NAME = /^\w+day, \w+ \d/;

async function openCalendar(options) {
  const app = await renderApp({ templates: [buildTemplate()], ...options });
  await openTab('Calendar');
  return app;
}

describe('the month', () => {
  it('shows the total of the sample data', async () => {
    await openCalendar(buildSampleBackup('en'));

    expect(screen.getByText('25 shifts · 182h 30m · ¥343,775')).toBeOnTheScreen();
  });

  it('steps from January 30 to February', async () => {
    await openCalendar({ now: '2027-01-30 09:00' });

    await pressButton('Next month');

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await openCalendar();
    await pressButton('Previous month');

    await pressButton('Today');

    expect(getButton('Tuesday, April 6, Today')).toBeSelected();
  });

  it('starts the week on the configured day', async () => {
    await openCalendar({ settings: { firstDayOfWeek: 1 } });

    expect(screen.getAllByLabelText(DAY_CELL_NAME)[0]).toHaveAccessibleName('Monday, March 29');
  });

  it('shows when an overnight shift ends on the next day', async () => {
    await openCalendar({
      shifts: [buildShift({ date: '2027-03-31', start: '22:00', end: '07:00' })],
    });

    expect(getButton(/Thursday, April 1,/)).toHaveTextContent(/–07:00/);
  });

  it('re-renders only the two cells whose selection changes', async () => {
    await openCalendar();
    const initialProps = screen.getAllByLabelText(DAY_CELL_NAME).map((cell) => cell.props);

    await pressButton('Monday, April 12');

    const renderedCells = screen
      .getAllByLabelText(DAY_CELL_NAME)
      .filter((cell, index) => cell.props !== initialProps[index]);
    expect(renderedCells).toHaveLength(2);
  });

  it('opens on the day that was pressed in Home’s week strip', async () => {
    await renderApp();

    await pressButton('Saturday, April 10');

    expect(screen.getByRole('heading', { name: 'Sat, Apr 10' })).toBeOnTheScreen();
  });
});

describe('the day list', () => {
  it('names a national holiday', async () => {
    await openCalendar();

    await pressButton(/April 29/);

    expect(screen.getByText('Showa Day')).toBeOnTheScreen();
  });

  it('opens a payday', async () => {
    await openCalendar({ shifts: [buildShift()] });
    await pressButton('Sunday, April 25, Payday');

    await pressButton('Payday');

    expect(screen.getByText('in 19 days')).toBeOnTheScreen();
  });

  it('adds a template’s shift in one tap', async () => {
    const app = await openCalendar();

    await pressButton('Add Day');

    expect(await listStoredShifts(app)).toMatchObject([{ date: '2027-04-06', start: '09:00' }]);
  });

  it('adds a template’s shift on Retry after a write failure', async () => {
    const app = await openCalendar();
    injectWriteFailure(app.connection, jest.fn().mockReturnValueOnce(true));

    await pressButton('Add Day');
    await pressButton('Retry');

    expect(await listStoredShifts(app)).toMatchObject([{ date: '2027-04-06', start: '09:00' }]);
  });

  it('replaces a blocking shift on request', async () => {
    const app = await openCalendar({
      shifts: [buildShift({ date: '2027-04-06', start: '12:00' })],
    });
    await pressButton('Add Day');

    await pressButton('Replace');

    expect(await listStoredShifts(app)).toMatchObject([{ start: '09:00' }]);
  });

  it('keeps Undo available after a tap that changes nothing', async () => {
    const app = await openCalendar();
    await pressButton('Add Day');
    await pressButton('Add Day');

    await pressButton('Dismiss');
    await pressButton('Undo');

    expect(await listStoredShifts(app)).toEqual([]);
  });

  it('names the shift that blocks a template', async () => {
    await openCalendar({ shifts: [buildShift({ date: '2027-04-06', start: '12:00' })] });

    await pressButton('Add Day');

    expect(screen.getByText('Not added: it overlaps your 12:00–17:00 shift')).toBeOnTheScreen();
  });
});

describe('multi-select', () => {
  async function selectTwoDays(options) {
    const app = await openCalendar(options);
    await longPressButton(/April 12/);
    await pressControl('checkbox', /April 13/);
    return app;
  }

  it('keeps the selection across a month change', async () => {
    await selectTwoDays();

    await pressButton('Next month');

    expect(screen.getByText('2 days selected')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('ends through the back button', async () => {
      await selectTwoDays();

      await pressAndroidBackButton();

      expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
    });
  }

  it('counts skipped conflicts', async () => {
    await selectTwoDays({ shifts: [buildShift({ date: '2027-04-12' })] });

    await pressButton('Day');

    expect(screen.getByText('1 shift added · 1 conflict skipped')).toBeOnTheScreen();
  });

  it('stays on with an empty selection after a template is applied', async () => {
    await selectTwoDays();

    await pressButton('Day');

    expect(screen.getByText('Select days')).toBeOnTheScreen();
  });

  it('deletes the shifts of the selected days only', async () => {
    const app = await selectTwoDays({
      shifts: [buildShift({ date: '2027-04-12' }), buildShift({ date: '2027-04-14' })],
    });

    await pressButton('Delete shifts on selected days');

    expect(await listStoredShifts(app)).toMatchObject([{ date: '2027-04-14' }]);
  });

  it('keeps the selection while the first template is created', async () => {
    const app = await selectTwoDays({ templates: [] });

    await pressButton('Add template');
    await fillField('Template name', 'Early');
    await pressButton('Save');
    await pressButton('Early');

    expect(await listStoredShifts(app)).toHaveLength(2);
  });
});
