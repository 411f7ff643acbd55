// Device state describes this installation, so no backup contains it.
import { getKeyValues, upsertKeyValues } from './statements';

const DEFAULT_DEVICE_STATE = { hasCompletedOnboarding: false };

export async function getDeviceState(connection) {
  return { ...DEFAULT_DEVICE_STATE, ...(await getKeyValues(connection, 'device_state')) };
}

/** Writes the keys present in `changedState` and leaves the others unchanged. */
export function updateDeviceState(connection, changedState) {
  return upsertKeyValues(connection, 'device_state', changedState);
}
