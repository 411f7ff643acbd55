import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { clock } from '../src/adapters/clock';
import { DateTimePicker } from '../src/adapters/DateTimePicker';
import { fileStorage } from '../src/adapters/fileStorage';
import { generateId } from '../src/adapters/generateId';
import { openDatabase } from '../src/adapters/openDatabase';
import { openSystemSettings } from '../src/adapters/openSystemSettings';
import { createFakeAds } from './ads.fake';
import { createFakeBilling } from './billing.fake';
import { browserFileStorage } from './browserFileStorage';
import { FakeDateTimePicker } from './DateTimePicker.fake';
import { createFakeDeviceCalendar } from './deviceCalendar.fake';
import { createFakeNotifier } from './notifier.fake';
import { getScenarioAdapters } from './scenarios';

const isBrowser = Platform.OS === 'web';
const scenarioName = isBrowser
  ? new URLSearchParams(window.location.search).get('scenario')
  : process.env.EXPO_PUBLIC_SCENARIO;

const browserAdapters = {
  DateTimePicker: FakeDateTimePicker,
  fileStorage: browserFileStorage,
  openSystemSettings: () => window.alert('A phone opens its system settings here.'),
};

const adapters = {
  openDatabase,
  clock,
  generateId,
  notifier: createFakeNotifier(),
  billing: createFakeBilling(),
  ads: createFakeAds(),
  deviceCalendar: createFakeDeviceCalendar(),
  ...(isBrowser ? browserAdapters : { DateTimePicker, fileStorage, openSystemSettings }),
  ...(scenarioName && getScenarioAdapters(scenarioName)),
};

registerRootComponent(() => <App adapters={adapters} />);
