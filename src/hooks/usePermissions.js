import { changePermission, loadPermissions } from '../services/permissionService';
import { requestReminderSync } from '../stores/reminderSyncStore';
import { useExclusiveMutation } from './useServiceMutation';
import { useScreenQuery } from './useServiceQuery';

export const PERMISSIONS_QUERY_NAME = 'permissions';

export function usePermissions() {
  // A permission also changes outside this screen, so each visit reloads it.
  return useScreenQuery(PERMISSIONS_QUERY_NAME, loadPermissions, undefined, { staleTime: 0 });
}

export function useChangePermission() {
  return useExclusiveMutation('permission', changePermission, { onSettled: requestReminderSync });
}
