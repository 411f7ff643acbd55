import { buildCafe, buildShift, buildWorkplace, CAFE_ID } from '../builders';
import { fillField, getButton, openTab, pickValue, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

it('gives a nurse ¥36,350 from one night-shift template', async () => {
  await renderApp({ workplaces: [buildWorkplace({ wage: 1800 })] });
  await openTab('Calendar');

  await pressButton('New template');
  await fillField('Template name', 'Night');
  await pickValue('Start', '16:30');
  await pickValue('End', '09:00');
  await fillField('Break', '120');
  await pickValue('Break starts', '01:00');
  await fillField('Flat allowance', '8,000');
  await fillField('Overtime starts after (hours)', '14');
  await fillField('Overtime starts after (min)', '30');
  await pressButton('Save');
  await pressButton('Add Night');

  expect(getButton('16:30–09:00')).toHaveTextContent(/¥36,350/);
});

it('adds a student’s earlier income to a weekly-paid and a monthly-paid job', async () => {
  await renderApp({
    now: '2027-08-10 12:00',
    workplaces: [buildWorkplace(), buildCafe({ payRule: 'weekly' })],
    shifts: [
      buildShift({ date: '2027-08-11' }),
      buildShift({ date: '2027-08-12', workplaceId: CAFE_ID }),
    ],
  });
  await openTab('Summary');
  await pressButton('Year');

  await pressButton('Income not entered in the app');
  await fillField('Annual limit', '1,230,000');
  await fillField('Amount for 2027', '700000');
  await pressButton('Save');

  expect(getButton('¥512,400 left of your ¥1,230,000 limit')).toHaveTextContent(
    /427h at Hospital or 512h at Cafe/,
  );
});

it('pays an event worker two different day rates on the next business day', async () => {
  await renderApp({
    workplaces: [
      buildWorkplace({
        wageType: 'daily',
        wage: 10_000,
        payRule: 'daily',
        dailyPayDelayDays: 1,
        paydayAdjustment: 'next',
      }),
    ],
  });

  for (const [date, wage] of [
    ['2027-04-09', '12000'],
    ['2027-04-10', '15000'],
  ]) {
    await pressButton('Add shift');
    await pickValue('Date', date);
    await fillField('This day’s wage', wage);
    await pressButton('Save');
  }

  expect(getButton(/Next payday/)).toHaveTextContent(/Mon, Apr 12.*¥27,000.*¥12,000.*¥15,000/);
});
