import { screen } from '@testing-library/react-native';
import {
  buildPayslip,
  buildRotation,
  buildShift,
  buildTemplate,
  buildWorkplace,
} from '../../../test/builders';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';
import { listWorkplaces } from '../../database/workplaceRepository';

async function openEditor(options) {
  const app = await renderApp(options);
  await openTab('Work');
  await pressButton(/Hospital/);
  return app;
}

it('gives a new workplace the first unused colour', async () => {
  await renderApp();
  await openTab('Work');

  await pressButton('Add workplace');

  expect(screen.getByRole('radio', { name: 'Orange' })).toBeChecked();
});

it('stores typed amounts and percentages as the record’s numbers', async () => {
  const { connection } = await openEditor();

  await fillField('Hourly wage', '¥1,350');
  await fillField('Night premium', '30');
  await fillField('Overtime premium', '15');
  await fillField('Overtime starts after (hours)', '7');
  await fillField('Overtime starts after (min)', '45');
  await pressButton('Save');

  expect(await listWorkplaces(connection)).toEqual([
    buildWorkplace({
      wage: 1350,
      nightAllowanceRate: 0.3,
      overtimeMultiplier: 1.15,
      overtimeThresholdMin: 465,
    }),
  ]);
});

it('rejects a wage above the limit', async () => {
  const { connection } = await openEditor();

  await fillField('Hourly wage', '100001');
  await pressButton('Save');

  expect(screen.getByText('Enter whole yen from ¥0 to ¥100,000.')).toBeOnTheScreen();
  expect(await listWorkplaces(connection)).toEqual([buildWorkplace()]);
});

it('does not let an invalid hidden premium block a daily wage', async () => {
  await openEditor();
  await fillField('Night premium', '999');

  await pressControl('radio', 'By the day');
  await fillField('Daily wage', '9000');
  await pressButton('Save');

  expect(screen.getByText('¥9,000 a day')).toBeOnTheScreen();
});

describe('pay schedule', () => {
  it.each([
    ['Monthly', 'Work Mar 1–31', 'Sun, Apr 25'],
    ['Twice a month', 'Work Mar 16–31', 'Sat, Apr 10'],
    ['Weekly', 'Work Mar 29–Apr 4', 'Fri, Apr 9'],
    ['Daily', 'Work Apr 6', 'Tue, Apr 6'],
  ])('previews the next payday under %s', async (payRuleLabel, expectedPeriod, expectedPayday) => {
    await openEditor();

    await pressControl('radio', payRuleLabel);

    expect(screen.getByText(expectedPeriod)).toBeOnTheScreen();
    expect(screen.getByText(expectedPayday)).toBeOnTheScreen();
  });

  it('marks a previewed payday on a bank holiday', async () => {
    await openEditor();

    expect(screen.getByText('Banks are closed that day')).toBeOnTheScreen();
  });

  it('disables the same month when the payday precedes the closing day', async () => {
    await openEditor();

    await pressButton('Paid in');

    expect(screen.getByRole('radio', { name: 'Same month' })).toBeDisabled();
  });

  it('keeps the schedule when regrouping is cancelled', async () => {
    const { connection } = await openEditor({ shifts: [buildShift()] });
    await selectOption('Closing day', '15th');
    await pressButton('Save');

    await pressButton('Cancel');

    expect(await listWorkplaces(connection)).toEqual([buildWorkplace()]);
  });

  it('changes the schedule when regrouping is confirmed', async () => {
    await openEditor({ shifts: [buildShift()] });
    await selectOption('Closing day', '15th');
    await pressButton('Save');

    await pressButton('Change schedule');

    expect(screen.getByText('Closes on the 15th, paid next month on the 25th')).toBeOnTheScreen();
  });
});

describe('archiving', () => {
  const shifts = [buildShift({ date: '2027-04-06' }), buildShift({ date: '2027-04-07' })];

  it('keeps every shift by default', async () => {
    const app = await openEditor({ shifts });

    await pressButton(/I left this job/);
    await pressButton('Archive');

    expect(getButton(/Hospital/)).toHaveTextContent(/Archived/);
    expect(await listStoredShifts(app)).toHaveLength(2);
  });

  it('deletes only the shifts that have not started, on request', async () => {
    const app = await openEditor({ shifts });

    await pressButton(/I left this job/);
    await pressControl('checkbox', 'Also delete its 1 future shift');
    await pressButton('Archive');

    expect(await listStoredShifts(app)).toMatchObject([{ date: '2027-04-06' }]);
  });

  it('can be reversed', async () => {
    const { connection } = await openEditor({ workplaces: [buildWorkplace({ archived: true })] });

    await pressButton(/I work here again/);

    expect(await listWorkplaces(connection)).toMatchObject([{ archived: false }]);
  });
});

describe('deleting', () => {
  it('states the counts of the records that it removes', async () => {
    await openEditor({
      shifts: [buildShift()],
      templates: [buildTemplate()],
      payslips: [buildPayslip()],
    });

    await pressButton('Delete workplace');

    expect(screen.getByText(/also deletes 1 shift, 1 template, 1 payslip/)).toBeOnTheScreen();
  });

  it('names a rotation that is deleted with it', async () => {
    const template = buildTemplate();
    await openEditor({
      templates: [template],
      rotations: [buildRotation({ days: [template.id] })],
    });

    await pressButton('Delete workplace');

    expect(screen.getByText(/“Ward rotation” has no other working day/)).toBeOnTheScreen();
  });

  it('leaves the empty state after the last workplace', async () => {
    await openEditor({ shifts: [buildShift()] });

    await pressButton('Delete workplace');
    await pressButton('Delete');

    expect(screen.getByText('Add a workplace to begin')).toBeOnTheScreen();
  });
});
