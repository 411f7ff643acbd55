import { screen } from '@testing-library/react-native';
import { buildShift, buildWorkplace } from '../../../test/builders';
import { getButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openPayday(options) {
  await renderApp(options);
  await pressButton(/Next payday/);
}

it('lists each shift with its breakdown', async () => {
  await openPayday({ shifts: [buildShift({ start: '22:00', end: '07:00', breakMin: 60 })] });

  expect(getButton(/22:00–07:00/)).toHaveTextContent(/¥11,700.*Base pay.*¥9,600.*Night.*¥2,100/);
});

it('says that the amount is an estimate', async () => {
  await openPayday();

  expect(
    screen.getByText('Estimate only — excludes tax, insurance and deductions.'),
  ).toBeOnTheScreen();
});

it('explains a moved payday', async () => {
  await openPayday({ workplaces: [buildWorkplace({ paydayAdjustment: 'previous' })] });

  expect(screen.getByText('Moved from Sun, Apr 25: banks are closed')).toBeOnTheScreen();
});

it('shows an empty state after the only daily-paid shift is deleted', async () => {
  await openPayday({
    workplaces: [buildWorkplace({ payRule: 'daily' })],
    shifts: [buildShift({ date: '2027-04-08' })],
  });

  await pressButton(/09:00–17:00/);
  await pressButton('Delete shift');

  expect(screen.getByText('No pay on Thu, Apr 8')).toBeOnTheScreen();
});

it('loads on Retry after a read failure', async () => {
  const { connection } = await renderApp({ shifts: [buildShift()] });
  jest.spyOn(connection, 'getAllAsync').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pressButton(/Next payday/);

  await pressButton('Retry');

  expect(getButton(/09:00–17:00/)).toBeOnTheScreen();
});
