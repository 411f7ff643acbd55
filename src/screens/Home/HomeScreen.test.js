import { screen } from '@testing-library/react-native';
import { buildSampleBackup } from '../../../dev/data/sampleBackup';
import { buildShift } from '../../../test/builders';
import {
  advanceTimers,
  enterForeground,
  getButton,
  longPressButton,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const nightShift = buildShift({ date: '2027-04-06', start: '22:00', end: '07:00' });

describe('with the sample data', () => {
  it('shows tonight’s shift', async () => {
    await renderApp(buildSampleBackup('en'));

    expect(getButton(/Next shift/)).toHaveTextContent(
      /in 8h 20m.*Today · Tue, Apr 6.*22:00–07:00.*Aoba Hospital.*Overnight/,
    );
  });

  it('shows the next two paydays', async () => {
    await renderApp(buildSampleBackup('en'));

    expect(getButton(/Next payday/)).toHaveTextContent(
      /Fri, Apr 9.*¥29,625.*Café Komorebi · Mar 1–31 · 5 shifts/,
    );
    expect(getButton(/Fri, Apr 23 · Aoba Hospital/)).toHaveTextContent(/¥344,010/);
  });

  it('shows Japanese', async () => {
    await renderApp(buildSampleBackup('ja'));

    expect(getButton(/次のシフト/)).toHaveTextContent(/あと8時間20分.*22:00〜翌7:00/);
  });
});

it('says when there is no upcoming shift', async () => {
  await renderApp({ shifts: [buildShift({ date: '2027-04-01' })] });

  expect(screen.getByText('No upcoming shifts')).toBeOnTheScreen();
});

it('says when a shift that started yesterday ends', async () => {
  await renderApp({ shifts: [nightShift], now: '2027-04-07 02:00' });

  expect(screen.getByText('On shift until 07:00')).toBeOnTheScreen();
});

it('updates the countdown each minute', async () => {
  const { clock } = await renderApp({ shifts: [nightShift] });

  clock.setDateTime('2027-04-06 13:41');
  await advanceTimers(60_000);

  expect(screen.getByText('in 8h 19m')).toBeOnTheScreen();
});

it('moves to the next payday on a return to the foreground after midnight', async () => {
  const { clock } = await renderApp({ now: '2027-04-25 23:59' });

  clock.setDateTime('2027-04-26 00:01');
  await enterForeground();

  expect(getButton(/Next payday/)).toHaveTextContent(/Tue, May 25/);
});

it('opens the next shift on a long press', async () => {
  await renderApp({ shifts: [nightShift] });

  await longPressButton(/Next shift/);

  expect(screen.getByRole('heading', { name: 'Edit shift' })).toBeOnTheScreen();
});

it('offers to add a shift inside an empty period', async () => {
  await renderApp();

  await pressButton('Add shifts for Mar 1–31');

  expect(getButton('Date')).toHaveAccessibilityValue({ text: 'Mon, Mar 1' });
});

it('shows the first payday with shifts under an empty one', async () => {
  await renderApp({ shifts: [nightShift] });

  expect(getButton(/Tue, May 25/)).toHaveTextContent(/¥13,200/);
});
