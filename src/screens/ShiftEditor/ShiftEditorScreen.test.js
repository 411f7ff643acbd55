import { fireEvent, screen } from '@testing-library/react-native';
import { injectWriteFailure } from '../../../dev/writeFailure';
import { buildCafe, buildShift, buildWorkplace } from '../../../test/builders';
import {
  fillField,
  getButton,
  pickValue,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';

const storedShift = buildShift({ date: '2027-04-07' });

async function openNewShift(options) {
  const app = await renderApp(options);
  await pressButton('Add shift');
  return app;
}

async function openStoredShift() {
  const app = await renderApp({ shifts: [storedShift] });
  await pressButton(/Next shift/);
  return app;
}

describe('saving', () => {
  it('stores the entered date, break, toggles and note', async () => {
    const app = await openNewShift();

    await pickValue('Date', '2027-05-01');
    await fillField('Break', '４５');
    await pressControl('switch', /Holiday pay/);
    await pressControl('switch', /Transport/);
    await fillField('Note', ' 病棟 ');
    await pressButton('Save');

    expect(await listStoredShifts(app)).toMatchObject([
      { date: '2027-05-01', breakMin: 45, isHoliday: true, transport: false, note: '病棟' },
    ]);
  });

  it('writes once on a double tap', async () => {
    const app = await openNewShift();
    const statementSpy = jest.spyOn(app.connection, 'runAsync');

    fireEvent.press(getButton('Save'));
    await pressButton('Save');

    expect(
      statementSpy.mock.calls.filter(([sql]) => sql.startsWith('INSERT INTO shifts')),
    ).toHaveLength(1);
  });

  it('offers Undo', async () => {
    const app = await openNewShift();
    await pressButton('Save');

    await pressButton('Undo');

    expect(await listStoredShifts(app)).toEqual([]);
  });

  it('adds a second shift without replacing the first', async () => {
    const app = await openNewShift();
    await pressButton('Save');

    await pressButton('Add shift');
    await pressButton('Save');

    expect(await listStoredShifts(app)).toMatchObject([
      { date: '2027-04-06' },
      { date: '2027-04-07' },
    ]);
  });

  it('keeps the input after a write failure and saves it on Retry', async () => {
    const app = await openNewShift();
    injectWriteFailure(app.connection, jest.fn().mockReturnValueOnce(true));
    await fillField('Note', 'Ward 3');
    await pressButton('Save');

    await pressButton('Retry');

    expect(await listStoredShifts(app)).toMatchObject([{ note: 'Ward 3' }]);
  });
});

describe('validation', () => {
  it('rejects a break as long as the shift', async () => {
    const app = await openNewShift();

    await fillField('Break', '480');
    await pressButton('Save');

    expect(screen.getByText('Enter whole minutes, shorter than the shift.')).toBeOnTheScreen();
    expect(await listStoredShifts(app)).toEqual([]);
  });

  it('rejects equal start and end times', async () => {
    await openNewShift();

    await pickValue('End', '09:00');

    expect(screen.getByText(/Choose an end time that differs/)).toBeOnTheScreen();
  });
});

describe('overlaps', () => {
  async function openOverlappingShift() {
    const app = await openNewShift({
      workplaces: [buildWorkplace(), buildCafe()],
      shifts: [storedShift],
    });
    await pickValue('Date', '2027-04-07');
    return app;
  }

  it('names the shift that overlaps at the same workplace', async () => {
    await openOverlappingShift();

    expect(screen.getByText(/Overlaps Wed, Apr 7, 09:00–17:00 at Hospital/)).toBeOnTheScreen();
  });

  it('does not save an overlap at the same workplace', async () => {
    const app = await openOverlappingShift();

    await pressButton('Save');

    expect(await listStoredShifts(app)).toHaveLength(1);
  });

  it('warns of an overlap at another workplace', async () => {
    await openOverlappingShift();

    await selectOption('Workplace', 'Cafe');

    expect(screen.getByText(/You can still save/)).toBeOnTheScreen();
  });

  it('saves an overlap at another workplace', async () => {
    const app = await openOverlappingShift();

    await selectOption('Workplace', 'Cafe');
    await pressButton('Save');

    expect(await listStoredShifts(app)).toHaveLength(2);
  });
});

describe('deleting', () => {
  it('returns to Home without the shift', async () => {
    await openStoredShift();

    await pressButton('Delete shift');

    expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('offers Undo', async () => {
    await openStoredShift();
    await pressButton('Delete shift');

    await pressButton('Undo');

    expect(getButton(/Next shift/)).toHaveTextContent(/09:00–17:00/);
  });
});

describe('leaving an edited form', () => {
  async function leaveEditedForm() {
    await openStoredShift();
    await fillField('Break', '15');
    await pressButton('Back');
  }

  it('keeps the input on Keep editing', async () => {
    await leaveEditedForm();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Break')).toHaveDisplayValue('15');
  });

  it('returns on Discard', async () => {
    await leaveEditedForm();

    await pressButton('Discard');

    expect(getButton(/Next shift/)).toBeOnTheScreen();
  });
});

it('offers to create a workplace when all are archived, and then uses it', async () => {
  await openNewShift({ workplaces: [buildWorkplace({ archived: true })] });

  await pressButton('Add workplace');
  await fillField('Workplace name', 'Bakery');
  await fillField('Hourly wage', '1100');
  await pressButton('Save');

  expect(getButton('Workplace')).toHaveAccessibilityValue({ text: 'Bakery' });
});
