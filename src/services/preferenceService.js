import { getDeviceState } from '../database/deviceStateRepository';
import { getSettings, updateSettings } from '../database/settingsRepository';
import { runWrite } from './writeService';

export function loadPreferences({ database }) {
  return database.runQuery(async (connection) => ({
    settings: await getSettings(connection),
    deviceState: await getDeviceState(connection),
  }));
}

export function saveSettings(serviceContext, changedSettings) {
  return runWrite(serviceContext, (connection) => updateSettings(connection, changedSettings));
}
