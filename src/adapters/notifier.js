import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../constants/colors';
import { deduplicateById, indexById } from '../domain/collections';
import { escapeHtml } from '../formatters/text';
import { registerPressHandlers } from './notificationPresses';

// Installed by plugins/withAndroidResources.js.
const SMALL_ICON = 'ic_notification';
// Notifee throws for a timestamp that is past by the time it validates the trigger.
const MIN_DELAY_MS = 1000;
const MAX_DELIVERY_DELAY_MS = 2 * 60 * 60 * 1000;

async function getPermissionStatus() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Resolves to the Android settings that delay or block a reminder despite the permission. */
async function getDeliveryStatus() {
  if (Platform.OS !== 'android') return { exactAlarms: null, blockedChannelIds: [] };
  const { android } = await notifee.getNotificationSettings();
  const channels = await notifee.getChannels();
  return {
    exactAlarms: android.alarm === AndroidNotificationSetting.ENABLED ? 'granted' : 'denied',
    blockedChannelIds: channels.filter(({ blocked }) => blocked).map(({ id }) => id),
  };
}

// Android parses the title and the body as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function createTrigger({ id, timestamp, channel, title, body, target }, alarmType) {
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: target,
      android: {
        channelId: channel.id,
        smallIcon: SMALL_ICON,
        color: LIGHT_COLORS.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
  );
}

// An inexact alarm can still be pending after its time.
function isAwaitingDelivery({ timestamp }) {
  const delayMs = Date.now() - timestamp;
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

// On Android, cancelling every trigger resolves before its database delete, which can then erase
// new triggers. Cancelling only obsolete ids avoids that race.
async function cancelObsoleteTriggers(isCurrent) {
  const obsoleteIds = (await notifee.getTriggerNotifications())
    .map(({ notification, trigger }) => ({
      id: notification.id,
      timestamp: Number(trigger.timestamp),
    }))
    .filter((trigger) => !isCurrent(trigger) && !isAwaitingDelivery(trigger))
    .map(({ id }) => id);
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
}

/**
 * Replaces the pending set with `items`. Resolves to `ok`, `denied`, or `error` when an item
 * failed.
 */
async function scheduleItems(items) {
  const itemsById = indexById(items);
  if ((await getPermissionStatus()) !== 'granted') {
    // An outdated trigger would fire if the permission were granted while the app is closed.
    await cancelObsoleteTriggers(({ id, timestamp }) => itemsById.get(id)?.timestamp === timestamp);
    return 'denied';
  }
  await cancelObsoleteTriggers(({ id }) => itemsById.has(id));
  // A channel must exist before its triggers, and its sound cannot be changed later.
  for (const channel of deduplicateById(items.map((item) => item.channel))) {
    await notifee.createChannel({
      ...channel,
      sound: 'default',
      importance: AndroidImportance.HIGH,
    });
  }

  // Without the permission, an exact trigger is accepted and listed but never fires.
  const { exactAlarms } = await getDeliveryStatus();
  const alarmType =
    exactAlarms === 'granted'
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const futureItems = items.filter(({ timestamp }) => timestamp > Date.now() + MIN_DELAY_MS);
  const results = await Promise.allSettled(
    futureItems.map((item) => createTrigger(item, alarmType)),
  );
  return results.some(({ status }) => status === 'rejected') ? 'error' : 'ok';
}

/** Call once from the entry file: Notifee requires its background handler before the app mounts. */
export function createNotifier() {
  return {
    schedule: scheduleItems,
    cancelAll: () => cancelObsoleteTriggers(() => false),
    permissionStatus: getPermissionStatus,
    requestPermission: () => notifee.requestPermission(),
    getDeliveryStatus,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPresses: registerPressHandlers(),
  };
}
