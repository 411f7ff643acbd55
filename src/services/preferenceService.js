import { getDeviceState } from '../database/deviceStateRepository';
import { getSettings } from '../database/settingsRepository';

export function loadPreferences({ database }) {
  return database.runQuery(async (connection) => ({
    settings: await getSettings(connection),
    deviceState: await getDeviceState(connection),
  }));
}
