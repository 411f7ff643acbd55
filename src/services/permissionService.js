// A permission status is `granted`, `denied` or `undetermined`.
import { getDeviceState, updateDeviceState } from '../database/deviceStateRepository';

/** Android reports `denied` before the first prompt, so the app records whether it has asked. */
export async function getNotificationPermission({ database, notifier }) {
  const status = await notifier.permissionStatus();
  const { hasRequestedPermission } = await database.runQuery(getDeviceState);
  return status === 'denied' && !hasRequestedPermission ? 'undetermined' : status;
}

export async function requestNotificationPermission({ database, notifier }) {
  await notifier.requestPermission();
  await database.runTransaction((connection) =>
    updateDeviceState(connection, { hasRequestedPermission: true }),
  );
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
