import { createFakeAds } from '../dev/ads.fake';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeClock } from '../dev/clock.fake';
import { SAMPLE_DATE_TIME } from '../dev/data/sampleBackup';
import { createFakeDeviceCalendar } from '../dev/deviceCalendar.fake';
import { createFakeFileStorage } from '../dev/fileStorage.fake';
import { createFakeNotifier } from '../dev/notifier.fake';
import { seedDatabase } from '../dev/seedDatabase';
import { listShiftsInRange } from '../src/database/shiftRepository';
import { ALL_DATES } from '../src/domain/date';
import { createServiceContext } from '../src/services/serviceContext';
import { buildBackup, generateTestId } from './builders';
import { openTestConnection } from './testConnection';

/**
 * Resolves to stand-in adapters, plus the `connection` that `openDatabase` returns. The database
 * holds `buildBackup(records)`, or nothing when `isFreshInstall`. `adapters` replaces stand-ins.
 */
export async function createTestAdapters({
  now = SAMPLE_DATE_TIME,
  isFreshInstall = false,
  adapters,
  ...records
} = {}) {
  const connection = openTestConnection();
  if (!isFreshInstall) await seedDatabase(connection, buildBackup(records));
  return {
    connection,
    openDatabase: async () => connection,
    clock: createFakeClock(now),
    generateId: generateTestId,
    fileStorage: createFakeFileStorage(),
    notifier: createFakeNotifier(),
    billing: createFakeBilling(),
    ads: createFakeAds(),
    deviceCalendar: createFakeDeviceCalendar(),
    ...adapters,
  };
}

export async function createTestContext(options) {
  return createServiceContext(await createTestAdapters(options));
}

export function listStoredShifts({ connection }) {
  return listShiftsInRange(connection, ALL_DATES);
}
