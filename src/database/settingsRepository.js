import { DEFAULT_SETTINGS } from '../domain/schemas/settings';
import { getKeyValues, upsertKeyValues } from './sqlHelpers';

export async function getSettings(connection) {
  return { ...DEFAULT_SETTINGS, ...(await getKeyValues(connection, 'settings')) };
}

/** Writes the keys present in `changedSettings` and leaves the others unchanged. */
export function updateSettings(connection, changedSettings) {
  return upsertKeyValues(connection, 'settings', changedSettings);
}
