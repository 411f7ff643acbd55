import { screen } from '@testing-library/react-native';
import { buildCafe, buildShift, buildWorkplace } from '../builders';
import { openTab, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

function listShiftButtons() {
  return screen.queryAllByRole('button', { name: /09:00–17:00/ });
}

describe('acceptance check 4: pay periods and calendar months are kept apart', () => {
  async function openSummary() {
    await renderApp({
      now: '2027-04-03 12:00',
      shifts: [buildShift({ date: '2027-03-30' }), buildShift({ date: '2027-04-02' })],
    });
    await openTab('Summary');
  }

  it('lists only March 30 in the period that is paid on April 25', async () => {
    await openSummary();

    expect(screen.getByRole('button', { name: 'Payday Sun, Apr 25' })).toHaveTextContent(
      /Mar 1–31/,
    );
    expect(listShiftButtons()).toHaveLength(1);
    expect(listShiftButtons()[0]).toHaveTextContent(/^30Tue/);
  });

  it('lists only April 2 in the calendar month', async () => {
    await openSummary();

    await pressControl('radio', 'Calendar month');

    expect(listShiftButtons()).toHaveLength(1);
    expect(listShiftButtons()[0]).toHaveTextContent(/^2Fri/);
  });
});

describe('acceptance check 12: deleting a workplace deletes its shifts', () => {
  it.each(['Calendar', 'Summary'])('removes five shifts from %s', async (tabName) => {
    await renderApp({
      workplaces: [buildWorkplace({ closingDay: 15, payMonthOffset: 0 }), buildCafe()],
      shifts: ['01', '02', '03', '04', '05'].map((day) => buildShift({ date: `2027-04-${day}` })),
    });
    await openTab(tabName);
    expect(listShiftButtons()).toHaveLength(5);

    await openTab('Work');
    await pressButton('Hospital');
    await pressButton('Delete workplace');
    await pressButton('Delete');
    await openTab(tabName);

    expect(screen.getAllByText(/^No shifts/)[0]).toBeOnTheScreen();
    expect(listShiftButtons()).toHaveLength(0);
  });
});
