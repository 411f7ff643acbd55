import { screen } from '@testing-library/react-native';
import { buildRotation, buildShift, buildTemplate } from '../../../test/builders';
import {
  fillField,
  getButton,
  openTab,
  pickValue,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';

const template = buildTemplate();
const existingShift = buildShift({ date: '2027-04-06', start: '12:00', end: '21:00' });

async function openRotationApply(shifts = []) {
  const app = await renderApp({
    templates: [template],
    rotations: [buildRotation({ days: [template.id, null] })],
    shifts,
  });
  await openTab('Calendar');
  await pressButton('Rotation');
  return app;
}

it('refuses 999999 cycles and names the last end date', async () => {
  await openRotationApply();

  await fillField('Number of cycles', '999999');

  expect(screen.getByText(/up to 366 shifts at once.*Apr 6, 2029/)).toBeOnTheScreen();
  expect(getButton('Nothing to add')).toBeDisabled();
});

it('refuses an end date before the start', async () => {
  await openRotationApply();

  await pressControl('radio', 'End date');
  await pickValue('End date', '2027-04-05');

  expect(screen.getByText('Choose an end date on or after the start date.')).toBeOnTheScreen();
  expect(getButton('Nothing to add')).toBeDisabled();
});

it('marks a conflict in the preview', async () => {
  await openRotationApply([existingShift]);

  expect(screen.getByText('Overlaps 12:00–21:00')).toBeOnTheScreen();
});

it('lists the other shifts that Overwrite would remove', async () => {
  await openRotationApply([buildShift({ date: '2027-04-07' })]);

  await pressControl('radio', 'Overwrite');
  await pressControl('checkbox', /Also remove/);

  expect(screen.getByText(/Removes 09:00–17:00/)).toBeOnTheScreen();
});

it('brings an overwritten shift back on Undo', async () => {
  const app = await openRotationApply([existingShift]);
  await pressControl('radio', 'Overwrite');
  await pressButton('Add 14 shifts');

  await pressButton('Undo');

  expect(await listStoredShifts(app)).toMatchObject([existingShift]);
});
