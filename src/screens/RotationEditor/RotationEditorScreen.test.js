import { screen } from '@testing-library/react-native';
import { buildRotation, buildTemplate } from '../../../test/builders';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listRotations } from '../../database/rotationRepository';

const dayTemplate = buildTemplate({ name: 'Day' });
const nightTemplate = buildTemplate({ name: 'Night', start: '22:00', end: '07:00' });
const dayId = dayTemplate.id;
const nightId = nightTemplate.id;

/** Opens a stored rotation with `days`, or a new one. Resolves to the connection. */
async function openEditor(days) {
  const { connection } = await renderApp({
    templates: [dayTemplate, nightTemplate],
    rotations: days ? [buildRotation({ days })] : [],
  });
  await openTab('Work');
  await pressControl('radio', 'Rotations');
  await pressButton(days ? 'Ward rotation' : 'Add rotation');
  return connection;
}

it('appends a day for each tapped chip', async () => {
  const connection = await openEditor();

  await fillField('Rotation name', 'Nights');
  await pressButton('Night');
  await pressButton('Off');
  await pressButton('Save');

  expect(await listRotations(connection)).toMatchObject([
    { name: 'Nights', days: [nightId, null] },
  ]);
});

it('fills the days and the name from a common pattern', async () => {
  const connection = await openEditor();

  await pressButton('2 days, 2 nights, 2 off');
  await pressButton('Save');

  expect(await listRotations(connection)).toMatchObject([
    { name: '2 days, 2 nights, 2 off', days: [dayId, dayId, nightId, nightId, null, null] },
  ]);
});

it('replaces a day', async () => {
  const connection = await openEditor([dayId, null]);

  await selectOption('Day 2: Off', 'Night');
  await pressButton('Save');

  expect(await listRotations(connection)).toMatchObject([{ days: [dayId, nightId] }]);
});

it('refuses to save after the last working day is removed', async () => {
  await openEditor([dayId, null]);

  await pressButton('Day 1: Day');
  await pressButton('Remove day');
  await pressButton('Save');

  expect(screen.getByText('Add at least one working day.')).toBeOnTheScreen();
});

it('stops appending at 60 days', async () => {
  await openEditor(Array(60).fill(dayId));

  expect(getButton('Night')).toBeDisabled();
});

it('deletes a rotation', async () => {
  await openEditor([dayId]);

  await pressButton('Delete rotation');
  await pressButton('Delete');

  expect(screen.getByText('No rotations yet')).toBeOnTheScreen();
});
