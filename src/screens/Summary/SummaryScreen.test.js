import { screen } from '@testing-library/react-native';
import { buildSampleBackup } from '../../../dev/data/sampleBackup';
import { buildShift, buildWorkplace } from '../../../test/builders';
import { getButton, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openSummary(options = buildSampleBackup('en')) {
  await renderApp(options);
  await openTab('Summary');
}

it('shows the amounts of one workplace’s next paid period', async () => {
  await openSummary();

  await pressControl('radio', 'Aoba Hospital');

  expect(screen.getByRole('summary')).toHaveTextContent(/¥344,010/);
  for (const amount of ['¥307,800', '¥36,210', '¥18,900', '¥1,350', '¥5,040', '¥10,920']) {
    expect(screen.getByText(amount)).toBeOnTheScreen();
  }
});

it('shows the hours of one workplace’s next paid period', async () => {
  await openSummary();

  await pressControl('radio', 'Aoba Hospital');

  for (const label of ['Hours: 171h', 'Shifts: 21', 'Night hours: 42h', 'Overtime: 3h']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('lists each workplace’s period in a month of payment', async () => {
  await openSummary();

  expect(screen.getByText('Paid in April 2027')).toBeOnTheScreen();
  expect(getButton('Payday Fri, Apr 9')).toHaveTextContent(/Café Komorebi · Mar 1–31/);
  expect(getButton('Payday Fri, Apr 23')).toHaveTextContent(/Aoba Hospital · Mar 1–31/);
});

it('never mentions a payday in a calendar month', async () => {
  await openSummary();

  await pressControl('radio', 'Calendar month');

  expect(screen.getByText('Worked Apr 1–30')).toBeOnTheScreen();
  expect(screen.queryByText(/payday|paid in/i)).toBeNull();
});

it('steps through the dates that have shifts under daily pay', async () => {
  await openSummary({
    workplaces: [buildWorkplace({ payRule: 'daily' })],
    shifts: [buildShift({ date: '2027-03-02' }), buildShift({ date: '2027-04-20' })],
  });

  await pressButton('Previous period');

  expect(screen.getByRole('heading', { name: 'Mar 2' })).toBeOnTheScreen();
});

it('opens a shift in the editor', async () => {
  await openSummary({ shifts: [buildShift()] });

  await pressButton('09:00–17:00');

  expect(getButton('Date')).toHaveAccessibilityValue({ text: 'Wed, Mar 10' });
});

it('keeps the month of payment when a workplace is chosen', async () => {
  await openSummary();
  await pressButton('Previous period');

  await pressControl('radio', 'Aoba Hospital');

  expect(screen.getByRole('heading', { name: 'Feb 1–28' })).toBeOnTheScreen();
});
