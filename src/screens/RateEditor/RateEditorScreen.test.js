import { screen } from '@testing-library/react-native';
import { buildShift, buildWorkplace } from '../../../test/builders';
import {
  confirmPicker,
  fillField,
  getButton,
  openTab,
  pickValue,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { listWorkplaces } from '../../database/workplaceRepository';
import { startRateOn } from '../../domain/rateHistory';

const initialWorkplace = buildWorkplace({ wage: 1100 });
const raisedWorkplace = startRateOn(buildWorkplace({ wage: 1200 }), initialWorkplace, '2027-10-01');

async function openWorkplace(workplace) {
  const app = await renderApp({
    now: '2027-09-28 12:00',
    workplaces: [workplace],
    shifts: [buildShift({ date: '2027-09-30' }), buildShift({ date: '2027-10-01' })],
  });
  await openTab('Work');
  await pressButton('Hospital');
  return app;
}

async function submitWage(workplace, wage) {
  const app = await openWorkplace(workplace);
  await fillField('Hourly wage', wage);
  await pressButton('Save');
  return app;
}

describe('changing a rate', () => {
  async function raiseFromOctober() {
    await submitWage(initialWorkplace, '1200');
    await pressControl('radio', 'From Fri, Oct 1');
    await pressButton('Save');
  }

  it('preselects no choice', async () => {
    await submitWage(initialWorkplace, '1200');

    expect(getButton('Save')).toBeDisabled();
  });

  it('says how many shifts each choice changes', async () => {
    await submitWage(initialWorkplace, '1200');

    expect(screen.getByRole('radio', { name: 'From Fri, Oct 1' })).toHaveTextContent(/1 shift/);
    expect(screen.getByRole('radio', { name: 'Correct the current rate' })).toHaveTextContent(
      /2 shifts/,
    );
  });

  it('leaves September at the old wage after a raise on October 1', async () => {
    await raiseFromOctober();

    await openTab('Home');

    expect(getButton(/Next payday/)).toHaveTextContent(/¥8,800/);
    expect(getButton(/Nov 25/)).toHaveTextContent(/¥9,600/);
  });

  it('lists today’s rate beside the coming raise', async () => {
    await raiseFromOctober();

    expect(getButton('Hospital')).toHaveTextContent(/¥1,100 an hour.*From Oct 1: ¥1,200 an hour/);
  });

  it('refuses a date on the start of the latest rate', async () => {
    await submitWage(raisedWorkplace, '1300');

    await pressControl('radio', 'Another date');
    await confirmPicker('2027-10-01');

    expect(screen.getByText(/Choose a date after Fri, Oct 1/)).toBeOnTheScreen();
  });

  it('cancels a raise that is corrected back to the earlier rate', async () => {
    const { connection } = await submitWage(raisedWorkplace, '1100');

    await pressControl('radio', 'Correct the rate from Fri, Oct 1');
    await pressButton('Save');

    expect(await listWorkplaces(connection)).toEqual([initialWorkplace]);
  });
});

describe('an earlier rate', () => {
  it('keeps an edit when the workplace form is then saved', async () => {
    const { connection } = await openWorkplace(raisedWorkplace);

    await pressButton(/Until Sep 30/);
    await fillField('Hourly wage', '1150');
    await pressButton('Save');
    await pressButton('Change');
    await pressButton('Save');

    expect(await listWorkplaces(connection)).toMatchObject([
      { wage: 1200, rateHistory: [{ wage: 1150 }] },
    ]);
  });

  it('states how many shifts a moved last day changes', async () => {
    await openWorkplace(raisedWorkplace);

    await pressButton(/Until Sep 30/);
    await pickValue('Last day of this rate', '2027-10-15');
    await pressButton('Save');

    expect(screen.getByText('Pay changes for 1 shift.')).toBeOnTheScreen();
  });

  it('cannot end after the following earlier rate', async () => {
    await openWorkplace(
      startRateOn({ ...raisedWorkplace, wage: 1300 }, raisedWorkplace, '2027-11-01'),
    );

    await pressButton(/Until Sep 30/);
    await pickValue('Last day of this rate', '2027-11-15');

    expect(screen.getByText(/before the next one does/)).toBeOnTheScreen();
  });

  it('continues when the latest change is removed', async () => {
    const { connection } = await openWorkplace(raisedWorkplace);

    await pressButton('Remove the Oct 1 change');
    await pressButton('Remove change');

    expect(await listWorkplaces(connection)).toEqual([initialWorkplace]);
  });

  it('can be deleted', async () => {
    const { connection } = await openWorkplace(raisedWorkplace);

    await pressButton(/Until Sep 30/);
    await pressButton('Delete rate');
    await pressButton('Delete');

    expect(await listWorkplaces(connection)).toMatchObject([{ wage: 1200, rateHistory: [] }]);
  });
});
