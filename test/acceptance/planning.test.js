import { buildRotation, buildShift, buildTemplate } from '../builders';
import { fillField, getButton, openTab, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';
import { listStoredShifts } from '../testAdapters';

const dayTemplate = buildTemplate({ name: 'Day', start: '08:30', end: '17:30' });
const nightTemplate = buildTemplate({ name: 'Night', start: '22:00', end: '07:00' });
const records = {
  templates: [dayTemplate, nightTemplate],
  rotations: [buildRotation({ days: [dayTemplate.id, dayTemplate.id, nightTemplate.id, null] })],
};

async function openTwoCyclesFromMayFirst() {
  await openTab('Calendar');
  await pressButton('Next month');
  await pressButton('Rotation');
  await fillField('Number of cycles', '2');
}

describe('acceptance check 6: a rotation creates its working days', () => {
  it('creates six shifts and leaves May 4 and May 8 empty', async () => {
    const app = await renderApp(records);
    await openTwoCyclesFromMayFirst();

    await pressButton('Add 6 shifts');

    const dates = (await listStoredShifts(app)).map(({ date }) => date);
    expect(dates).toEqual([
      '2027-05-01',
      '2027-05-02',
      '2027-05-03',
      '2027-05-05',
      '2027-05-06',
      '2027-05-07',
    ]);
  });
});

describe('acceptance check 7: a rotation skips a conflict', () => {
  it('leaves the existing shift as the only one on its date', async () => {
    const existingShift = buildShift({ date: '2027-05-02', start: '12:00', end: '21:00' });
    const app = await renderApp({ ...records, shifts: [existingShift] });
    await openTwoCyclesFromMayFirst();

    await pressControl('radio', 'Skip');
    await pressButton('Add 5 shifts');

    const shifts = await listStoredShifts(app);
    expect(shifts).toHaveLength(6);
    expect(shifts.filter(({ date }) => date === '2027-05-02')).toMatchObject([existingShift]);
  });
});

describe('acceptance check 8: multi-select applies a template', () => {
  it('shows the template’s times on three dates', async () => {
    await renderApp(records);
    await openTab('Calendar');

    await pressButton('Select');
    await pressControl('checkbox', 'Monday, April 12');
    await pressControl('checkbox', 'Wednesday, April 14');
    await pressControl('checkbox', 'Friday, April 16');
    await pressButton('Night');
    await pressButton('Stop selecting');

    expect(getButton('Monday, April 12, 22:00–07:00 Hospital')).toBeOnTheScreen();
    expect(getButton('Wednesday, April 14, 22:00–07:00 Hospital')).toBeOnTheScreen();
    expect(getButton('Friday, April 16, 22:00–07:00 Hospital')).toBeOnTheScreen();
  });
});
