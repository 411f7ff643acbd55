import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { FakeDateTimePicker } from '../dev/DateTimePicker.fake';
import { useCalendarStore } from '../src/stores/calendarStore';
import { useInteractionStore } from '../src/stores/interactionStore';
import { useReminderSyncStore } from '../src/stores/reminderSyncStore';
import { useSnackbarStore } from '../src/stores/snackbarStore';
import { waitForIdle } from './interactions';
import { createTestAdapters } from './testAdapters';

const STORES = [useCalendarStore, useInteractionStore, useReminderSyncStore, useSnackbarStore];

async function launchApp(adapters) {
  jest.useFakeTimers();
  for (const store of STORES) store.setState(store.getInitialState());
  render(<App adapters={{ DateTimePicker: FakeDateTimePicker, ...adapters }} />);
  await waitForIdle();
}

/** Renders the whole app on real SQLite and resolves to its adapters; see `createTestAdapters`. */
export async function renderApp(options) {
  const adapters = await createTestAdapters(options);
  await launchApp(adapters);
  return adapters;
}

/** Unmounts the app and launches it again on the same database and stand-ins. */
export function restartApp(adapters) {
  screen.unmount();
  return launchApp(adapters);
}
