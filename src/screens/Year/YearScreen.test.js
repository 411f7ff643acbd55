import { screen } from '@testing-library/react-native';
import { buildSampleBackup } from '../../../dev/data/sampleBackup';
import { getButton, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openYearFromHome() {
  await renderApp(buildSampleBackup('en'));
  await pressButton('¥70,135 left under your 2027 limit');
}

it('shows the year of the sample data', async () => {
  await openYearFromHome();

  expect(screen.getByRole('summary')).toHaveTextContent(/through May 4.*¥1,709,865/);
  expect(screen.getByText('¥1,002,375')).toBeOnTheScreen();
  expect(screen.getByText('¥707,490')).toBeOnTheScreen();
  expect(getButton(/left of your/)).toHaveTextContent(
    /38h at Aoba Hospital or 56h at Café Komorebi/,
  );
});

it('opens a past payday from its month', async () => {
  await openYearFromHome();

  await pressButton('January');
  await pressButton('Mon, Jan 25');

  expect(screen.getByText('71 days ago')).toBeOnTheScreen();
});
