import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { billing } from '../src/adapters/billing';
import { updateDeviceState } from '../src/database/deviceStateRepository';
import { resolveLanguage } from '../src/i18n';
import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { buildLargeBackup } from './data/largeBackup';
import { buildMaxContentBackup } from './data/maxContentBackup';
import { buildSampleBackup, SAMPLE_DATE_TIME } from './data/sampleBackup';
import { createFakeDeviceCalendar } from './deviceCalendar.fake';
import { createFakeNotifier } from './notifier.fake';
import { seedDatabase } from './seedDatabase';
import { injectWriteFailure } from './writeFailure';

function openEmptyDatabase() {
  return openDatabaseAsync(':memory:');
}

async function openSeededDatabase(buildBackup = buildSampleBackup) {
  const connection = await openEmptyDatabase();
  await seedDatabase(connection, buildBackup(resolveLanguage('system', getLocales())));
  return connection;
}

async function openUnwritableDatabase() {
  const connection = await openSeededDatabase();
  await updateDeviceState(connection, { hasRequestedPermission: true });
  injectWriteFailure(connection, () => true);
  return connection;
}

async function openOverdueBackupDatabase() {
  const connection = await openSeededDatabase();
  await updateDeviceState(connection, { backupReminderStartDate: '2027-03-01' });
  return connection;
}

/** Each scenario lists the adapters in which it differs from `sample`. */
const SCENARIOS = {
  sample: {},
  empty: { openDatabase: openEmptyDatabase },
  'on-shift': { clock: createFakeClock('2027-04-07 02:30') },
  'max-content': { openDatabase: () => openSeededDatabase(buildMaxContentBackup) },
  'large-dataset': {
    openDatabase: () => openSeededDatabase((language) => buildLargeBackup(language, 30_000)),
  },
  'backup-overdue': { openDatabase: openOverdueBackupDatabase },
  'purchase-error': { billing: createFakeBilling({ purchase: 'error', restore: 'error' }) },
  'purchase-slow': { billing: createFakeBilling({ delayMs: 5000 }) },
  'purchase-unavailable': { billing },
  'permission-denied': {
    notifier: createFakeNotifier({ permission: 'denied', exactAlarms: 'denied' }),
    deviceCalendar: createFakeDeviceCalendar({ permissionAnswer: 'denied' }),
  },
  'account-calendar': { deviceCalendar: createFakeDeviceCalendar({ allowsLocalCalendar: false }) },
  'write-failure': {
    openDatabase: openUnwritableDatabase,
    notifier: createFakeNotifier({ permission: 'granted' }),
  },
  'open-failure': {
    openDatabase: () => Promise.reject(new Error('SQLITE_CANTOPEN: injected open failure')),
  },
};

/** Returns the adapters that `scenarioName` replaces. Its database is in memory. */
export function getScenarioAdapters(scenarioName) {
  if (!Object.hasOwn(SCENARIOS, scenarioName)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
    );
  }
  return {
    clock: createFakeClock(SAMPLE_DATE_TIME),
    openDatabase: () => openSeededDatabase(),
    ...SCENARIOS[scenarioName],
  };
}
