import { screen } from '@testing-library/react-native';
import { fillField, getButton, pressButton, selectOption } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

async function openScheduleStep() {
  await renderApp({ isFreshInstall: true });
  await pressButton('Get started');
  await fillField('Workplace name', 'Bakery');
  await fillField('Hourly wage', '1100');
  await pressButton('Next');
}

it('creates the first workplace and shows its payday on Home', async () => {
  await openScheduleStep();

  await selectOption('Payday', '15th');
  await pressButton('Done');

  expect(getButton(/Next payday/)).toHaveTextContent(/Thu, Apr 15.*Bakery/);
});

it('stays on the first step while a field is invalid', async () => {
  await renderApp({ isFreshInstall: true });
  await pressButton('Get started');

  await pressButton('Next');

  expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
});

it('keeps the input on going back a step', async () => {
  await openScheduleStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Workplace name')).toHaveDisplayValue('Bakery');
});

it('does not return after Not now', async () => {
  const app = await renderApp({ isFreshInstall: true });
  await pressButton('Not now');

  await restartApp(app);

  expect(screen.getByText('Add a workplace to begin')).toBeOnTheScreen();
});
