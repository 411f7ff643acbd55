import { registerRootComponent } from 'expo';
import { App } from './App';
import { ads } from './src/adapters/ads';
import { billing } from './src/adapters/billing';
import { clock } from './src/adapters/clock';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { deviceCalendar } from './src/adapters/deviceCalendar';
import { fileStorage } from './src/adapters/fileStorage';
import { generateId } from './src/adapters/generateId';
import { createNotifier } from './src/adapters/notifier';
import { openDatabase } from './src/adapters/openDatabase';
import { openSystemSettings } from './src/adapters/openSystemSettings';

const adapters = {
  openDatabase,
  clock,
  generateId,
  DateTimePicker,
  fileStorage,
  deviceCalendar,
  openSystemSettings,
  notifier: createNotifier(),
  billing,
  ads,
};

registerRootComponent(() => <App adapters={adapters} />);
