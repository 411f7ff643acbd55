import { updateDeviceState } from '../database/deviceStateRepository';
import { upsertWorkplaces } from '../database/workplaceRepository';

/** Ends onboarding permanently. `workplace` is null when the user skipped it. */
export function completeOnboarding({ database }, workplace) {
  return database.runTransaction(async (connection) => {
    if (workplace) await upsertWorkplaces(connection, [workplace]);
    await updateDeviceState(connection, { hasCompletedOnboarding: true });
  });
}
