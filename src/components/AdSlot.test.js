import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeAds } from '../../dev/ads.fake';
import { openTab } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';

const ads = { Banner: () => <Text>Advertisement</Text> };

it.each([
  ['Home', 0],
  ['Calendar', 1],
  ['Summary', 1],
  ['Work', 0],
  ['Settings', 0],
])('gives %s %i ad slots', async (tabName, expected) => {
  await renderApp({ adapters: { ads } });

  await openTab(tabName);

  expect(screen.queryAllByText('Advertisement')).toHaveLength(expected);
});

it('shows no ad after the upgrade', async () => {
  await renderApp({ adapters: { ads }, settings: { adsRemoved: true } });

  await openTab('Calendar');

  expect(screen.getByText('April 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Advertisement')).toBeNull();
});

it('keeps the screen when an ad throws', async () => {
  // React's development build logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ adapters: { ads: createFakeAds({ isFailing: true }) } });

  await openTab('Calendar');

  expect(screen.getByText('April 2027')).toBeOnTheScreen();
});
