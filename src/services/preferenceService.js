import { getDeviceState } from '../database/deviceStateRepository';
import { getSettings, updateSettings } from '../database/settingsRepository';

export function loadPreferences({ database }) {
  return database.runQuery(async (connection) => ({
    settings: await getSettings(connection),
    deviceState: await getDeviceState(connection),
  }));
}

export function saveSettings({ database }, changedSettings) {
  return database.runTransaction((connection) => updateSettings(connection, changedSettings));
}
