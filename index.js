import { registerRootComponent } from 'expo';
import { App } from './App';
import { clock } from './src/adapters/clock';
import { DateTimePicker } from './src/adapters/DateTimePicker';
import { generateId } from './src/adapters/generateId';
import { openDatabase } from './src/adapters/openDatabase';

const adapters = { openDatabase, clock, generateId, DateTimePicker };

registerRootComponent(() => <App adapters={adapters} />);
