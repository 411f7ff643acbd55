import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../../dev/notifier.fake';
import { buildShift } from '../../../test/builders';
import {
  getButton,
  openTab,
  pickValue,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { DARK_COLORS } from '../../constants/colors';

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

it('applies the language at once', async () => {
  await openSettings();

  await selectOption('Language', '日本語');

  expect(screen.getByLabelText('ホーム')).toBeOnTheScreen();
});

it('applies the theme at once', async () => {
  await openSettings();

  await selectOption('Theme', 'Dark');

  expect(screen.getByText('General')).toHaveStyle({ color: DARK_COLORS.onSurface });
});

it('reschedules reminders for a new lead time', async () => {
  const { notifier } = await openSettings({ shifts: [buildShift({ date: '2027-04-10' })] });

  await selectOption('Before a shift', '2 hours');

  expect(new Date(notifier.items[0].timestamp)).toEqual(new Date(2027, 3, 10, 7));
});

it('gives a new workplace the default night window', async () => {
  await openSettings();
  await pickValue('Night from', '21:00');

  await openTab('Work');
  await pressButton('Add workplace');

  expect(getButton('Night from')).toHaveAccessibilityValue({ text: '21:00' });
});

it('does not show Android’s status before the first prompt as denied', async () => {
  await openSettings({ adapters: { notifier: createFakeNotifier({ permission: 'denied' }) } });

  expect(getButton('Notifications')).toHaveTextContent(/Not asked yet/);
});

it('opens the system settings from the prompt of a blocked channel', async () => {
  const openSystemSettings = jest.fn();
  await openSettings({
    adapters: {
      openSystemSettings,
      notifier: createFakeNotifier({ permission: 'granted', blockedChannelIds: ['payday'] }),
    },
  });

  await pressButton('Enable in system settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('shows exact alarms as allowed after they are enabled from their row', async () => {
  await openSettings({ adapters: { notifier: createFakeNotifier({ exactAlarms: 'denied' }) } });

  await pressButton('Exact alarms');

  expect(getButton('Exact alarms')).toHaveTextContent(/Allowed/);
});

it('schedules the reminders on Retry after a failure', async () => {
  const notifier = createFakeNotifier();
  jest.spyOn(notifier, 'schedule').mockResolvedValueOnce('error');
  await openSettings({ shifts: [buildShift()], adapters: { notifier } });

  await pressButton('Retry');

  expect(notifier.items).toHaveLength(1);
});
