import { updateDeviceState } from '../database/deviceStateRepository';
import { upsertWorkplaces } from '../database/workplaceRepository';
import { runWrite } from './writeService';

/** Ends onboarding permanently. `workplace` is null when the user skipped it. */
export function completeOnboarding(serviceContext, workplace) {
  return runWrite(serviceContext, async (connection) => {
    if (workplace) await upsertWorkplaces(connection, [workplace]);
    await updateDeviceState(connection, { hasCompletedOnboarding: true });
  });
}
