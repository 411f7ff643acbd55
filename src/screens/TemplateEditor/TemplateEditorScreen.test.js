import { fireEvent, screen } from '@testing-library/react-native';
import { buildRotation, buildShift, buildTemplate } from '../../../test/builders';
import {
  getButton,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  waitForIdle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listStoredShifts } from '../../../test/testAdapters';
import { listRotations } from '../../database/rotationRepository';
import { listTemplates } from '../../database/templateRepository';

const dayTemplate = buildTemplate({ name: 'Day' });
const lateTemplate = buildTemplate({ name: 'Late', start: '12:00', sortOrder: 1 });

async function openTemplateList() {
  const app = await renderApp({
    templates: [dayTemplate, lateTemplate],
    rotations: [
      buildRotation({ name: 'Mixed', days: [dayTemplate.id, lateTemplate.id] }),
      buildRotation({ name: 'Days', days: [dayTemplate.id, null] }),
    ],
    shifts: [buildShift({ templateId: dayTemplate.id })],
  });
  await openTab('Work');
  await pressControl('radio', 'Templates');
  return app;
}

it('changes no existing shift when a template is edited', async () => {
  const app = await openTemplateList();

  await pressButton('Day');
  await pickValue('Start', '08:00');
  await pressButton('Save');

  expect(getButton('Day')).toHaveTextContent(/08:00–17:00/);
  expect(await listStoredShifts(app)).toMatchObject([{ start: '09:00' }]);
});

it('reorders through an accessibility action', async () => {
  const { connection } = await openTemplateList();

  fireEvent(getButton('Reorder Day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });
  await waitForIdle();

  expect(await listTemplates(connection)).toMatchObject([{ name: 'Late' }, { name: 'Day' }]);
});

describe('deleting a template that rotations use', () => {
  async function openConfirmation() {
    const app = await openTemplateList();
    await pressButton('Day');
    await pressButton('Delete template');
    return app;
  }

  it('names the rotations first', async () => {
    await openConfirmation();

    expect(
      screen.getByText(/“Mixed” become days off.*“Days” has no other working day/),
    ).toBeOnTheScreen();
  });

  it('keeps only the rotations that still have a working day', async () => {
    const { connection } = await openConfirmation();

    await pressButton('Delete');

    expect(await listRotations(connection)).toMatchObject([
      { name: 'Mixed', days: [null, lateTemplate.id] },
    ]);
  });

  it('keeps its shifts', async () => {
    const app = await openConfirmation();

    await pressButton('Delete');

    expect(await listStoredShifts(app)).toMatchObject([{ templateId: null }]);
  });
});
