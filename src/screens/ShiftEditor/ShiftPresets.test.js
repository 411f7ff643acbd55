import { screen } from '@testing-library/react-native';
import { buildShift, buildTemplate } from '../../../test/builders';
import {
  fillField,
  getButton,
  pickValue,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';

const storedShift = buildShift({ date: '2027-04-07', start: '10:00' });

it('loads a template', async () => {
  const template = buildTemplate({ name: 'Night', start: '22:00', end: '07:00' });
  const app = await renderApp({ templates: [template] });
  await pressButton('Add shift');

  await pressControl('radio', 'Night');
  await pressButton('Save');

  expect(await listStoredShifts(app)).toMatchObject([
    { start: '22:00', end: '07:00', templateId: template.id },
  ]);
});

it('loads recent times', async () => {
  await renderApp({ shifts: [buildShift({ start: '13:00' }), storedShift] });
  await pressButton('Add shift');

  await pressControl('radio', '13:00–17:00');

  expect(getButton('Start')).toHaveAccessibilityValue({ text: '13:00' });
});

it('duplicates a shift and keeps the original', async () => {
  const app = await renderApp({ shifts: [storedShift] });
  await pressButton(/Next shift/);

  await pickValue('Duplicate', '2027-04-20');
  await pressButton('Save');

  expect(await listStoredShifts(app)).toMatchObject([
    storedShift,
    { date: '2027-04-20', start: '10:00' },
  ]);
});

it('saves a shift as a template and returns to the shift', async () => {
  await renderApp({ shifts: [storedShift] });
  await pressButton(/Next shift/);

  await pressButton('Save as template');
  await fillField('Template name', 'Mid');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'Mid' })).toBeChecked();
});
