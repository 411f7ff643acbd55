import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { clock } from '../src/adapters/clock';
import { DateTimePicker } from '../src/adapters/DateTimePicker';
import { generateId } from '../src/adapters/generateId';
import { openDatabase } from '../src/adapters/openDatabase';
import { FakeDateTimePicker } from './DateTimePicker.fake';
import { getScenarioAdapters } from './scenarios';

const isBrowser = Platform.OS === 'web';
const scenarioName = isBrowser
  ? new URLSearchParams(window.location.search).get('scenario')
  : process.env.EXPO_PUBLIC_SCENARIO;

const adapters = {
  openDatabase,
  clock,
  generateId,
  DateTimePicker: isBrowser ? FakeDateTimePicker : DateTimePicker,
  ...(scenarioName && getScenarioAdapters(scenarioName)),
};

registerRootComponent(() => <App adapters={adapters} />);
