import { screen } from '@testing-library/react-native';
import { buildCafe, buildWorkplace } from '../builders';
import { fillField, getButton, pickValue, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

describe('acceptance check 1: a fresh install has an empty Home', () => {
  it('asks for a workplace and shows no shift or total', async () => {
    await renderApp({ isFreshInstall: true });

    await pressButton('Not now');

    expect(screen.getByText('Add a workplace to begin')).toBeOnTheScreen();
    expect(screen.queryByText(/Next shift|¥/)).toBeNull();
  });
});

describe('acceptance check 2: a night shift earns night pay', () => {
  it('shows 480 paid minutes, ¥2,100 of night pay and no overtime', async () => {
    await renderApp();

    await pressButton('Add shift');
    await pickValue('Start', '22:00');
    await pickValue(/^End/, '07:00');
    await fillField('Break', '60');

    expect(screen.getByText('Estimate · 8h paid (480 min)')).toBeOnTheScreen();
    expect(screen.getByText('¥1,200 × 25% × 7h')).toBeOnTheScreen();
    expect(screen.getByText('¥2,100')).toBeOnTheScreen();
    expect(screen.queryByText(/^Overtime/)).toBeNull();
  });
});

describe('acceptance check 3: a long shift earns overtime', () => {
  it('shows two hours of overtime for ¥600', async () => {
    await renderApp();

    await pressButton('Add shift');
    await pickValue('End', '19:00');
    await fillField('Break', '0');

    expect(screen.getByText('¥1,200 × 25% × 2h')).toBeOnTheScreen();
    expect(screen.getByText('¥600')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: Home shows the earliest payday', () => {
  it('shows April 10 rather than April 25', async () => {
    await renderApp({ workplaces: [buildWorkplace({ payDay: 25 }), buildCafe({ payDay: 10 })] });

    expect(getButton(/Next payday/)).toHaveTextContent(/Sat, Apr 10/);
  });
});
