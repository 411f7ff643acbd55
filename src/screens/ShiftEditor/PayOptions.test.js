import { screen } from '@testing-library/react-native';
import { buildCafe, buildShift, buildWorkplace } from '../../../test/builders';
import { pickValue, pressButton, pressControl, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openShift(overrides) {
  await renderApp({
    workplaces: [buildWorkplace(), buildCafe()],
    shifts: [buildShift({ date: '2027-04-07', ...overrides })],
  });
  await pressButton(/Next shift/);
}

it('offers a 24-hour shift for equal times', async () => {
  await openShift();

  await pickValue('End', '09:00');
  await pressControl('switch', '24-hour shift');

  expect(screen.getByText('Estimate · 24h paid (1440 min)')).toBeOnTheScreen();
});

it('leads from the break assumption to its field', async () => {
  await openShift({ start: '22:00', end: '07:00', breakMin: 60 });

  await pressButton('Break counted as 06:00–07:00');
  await pickValue('Break starts', '02:00');

  expect(screen.getByText('¥1,200 × 25% × 6h')).toBeOnTheScreen();
});

it('is open when an option is set', async () => {
  await openShift({ wageOverride: 1500 });

  expect(screen.getByLabelText('This shift’s hourly wage')).toHaveDisplayValue('1500');
});

it('does not carry a wage override to another workplace', async () => {
  await openShift({ wageOverride: 1500 });

  await selectOption('Workplace', 'Cafe');

  expect(screen.getByText('¥1,000 × 8h')).toBeOnTheScreen();
});
