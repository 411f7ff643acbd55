// A permission status is `granted`, `denied` or `undetermined`.
import { getDeviceState, updateDeviceState } from '../database/deviceStateRepository';

function recordPermissionRequest(database) {
  return database.runTransaction((connection) =>
    updateDeviceState(connection, { hasRequestedPermission: true }),
  );
}

/** Android reports `denied` before the first prompt, so the app records whether it has asked. */
export async function getNotificationPermission({ database, notifier }) {
  const status = await notifier.permissionStatus();
  const { hasRequestedPermission } = await database.runQuery(getDeviceState);
  // Before Android 13, the permission starts as granted without a prompt.
  if (status === 'granted' && !hasRequestedPermission) await recordPermissionRequest(database);
  return status === 'denied' && !hasRequestedPermission ? 'undetermined' : status;
}

export async function requestNotificationPermission({ database, notifier }) {
  await notifier.requestPermission();
  await recordPermissionRequest(database);
}

/** `exactAlarms` is null on a platform without that permission. */
export async function loadPermissions(serviceContext) {
  const { notifier, deviceCalendar } = serviceContext;
  return {
    notifications: await getNotificationPermission(serviceContext),
    calendar: await deviceCalendar.permissionStatus(),
    ...(await notifier.getDeliveryStatus()),
  };
}

/** Prompts for a permission that was never requested, and otherwise opens its system settings. */
export function changePermission(serviceContext, { permissionName, status }) {
  const { notifier, deviceCalendar, openSystemSettings } = serviceContext;
  if (permissionName === 'exactAlarms') return notifier.openAlarmSettings();
  if (status !== 'undetermined') return openSystemSettings();
  return permissionName === 'calendar'
    ? deviceCalendar.requestPermission()
    : requestNotificationPermission(serviceContext);
}
