import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { advanceTimers, getButton, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { billing as productionBilling } from '../../adapters/billing';

async function openSettings(billing, settings) {
  await renderApp({ adapters: { billing }, settings });
  await openTab('Settings');
  return billing;
}

it('shows the price as loading while the store is slow', async () => {
  await openSettings(createFakeBilling({ delayMs: 30_000 }));

  expect(getButton('Checking the price')).toBeBusy();
});

it('disables the button during a purchase', async () => {
  await openSettings(createFakeBilling({ delayMs: 30_000 }));
  await advanceTimers(31_000);

  await pressButton('Remove ads · ¥480');

  expect(getButton('Purchasing')).toBeDisabled();
});

it('says nothing after a cancelled purchase', async () => {
  await openSettings(createFakeBilling({ purchase: 'cancelled' }));

  await pressButton('Remove ads · ¥480');

  expect(getButton('Remove ads · ¥480')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('completes a failed purchase on Retry', async () => {
  const billing = await openSettings(createFakeBilling({ purchase: 'error' }));
  await pressButton('Remove ads · ¥480');

  billing.results.purchase = 'ok';
  await pressButton('Retry');

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

it('restores a purchase at launch', async () => {
  await openSettings(createFakeBilling({ restore: 'ok' }));

  expect(screen.getByText('Ads removed')).toBeOnTheScreen();
});

it.each(['error', 'cancelled'])(
  'keeps an unlock when the launch restore gives %s',
  async (restore) => {
    await openSettings(createFakeBilling({ restore }), { adsRemoved: true });

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  },
);

it('says when there is no purchase to restore', async () => {
  await openSettings(createFakeBilling());

  await pressButton('Restore purchase');

  expect(screen.getByText('No earlier purchase was found')).toBeOnTheScreen();
});

it('shows the production adapter as unavailable', async () => {
  await openSettings(productionBilling);

  expect(screen.getByText("Purchases aren't available right now")).toBeOnTheScreen();
});
