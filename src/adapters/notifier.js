import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { LIGHT_COLORS } from '../constants/colors';
import { deduplicateById } from '../domain/collections';
import { escapeHtml } from '../formatters/text';

// Installed by plugins/withAndroidResources.js.
const SMALL_ICON = 'ic_notification';
// Notifee throws for a timestamp that is past by the time it validates the trigger.
const MIN_DELAY_MS = 1000;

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

// On Android, cancelling every trigger resolves before its database delete, which can then erase
// new triggers. Cancelling only obsolete ids avoids that race.
async function cancelTriggersExcept(retainedIds) {
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    (id) => !retainedIds.includes(id),
  );
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
}

/** Replaces the pending set with `items`. Resolves to `ok`, `denied`, or `error` when an item failed. */
async function scheduleItems(items) {
  if ((await getPermissionStatus()) !== 'granted') return 'denied';
  await cancelTriggersExcept(items.map(({ id }) => id));
  // A channel's sound cannot be changed after its creation.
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
  let pressListener = null;
  let undeliveredNotification = null;
  let lastPressedId = null;

  function deliverPress(notification) {
    lastPressedId = notification.id;
    undeliveredNotification = pressListener ? null : notification;
    pressListener?.(notification.data);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) deliverPress(detail.notification);
  }

  // Android can report the press that launched the app both here and as an event.
  async function deliverInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress && initialPress.notification.id !== lastPressedId)
      deliverPress(initialPress.notification);
  }

  /** Calls `listener(target)` for each press, including one from before the subscription. */
  function subscribeToPresses(listener) {
    pressListener = listener;
    if (undeliveredNotification) deliverPress(undeliveredNotification);
    if (Platform.OS === 'android') deliverInitialPress();
    return () => {
      pressListener = null;
    };
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    schedule: scheduleItems,
    cancelAll: () => cancelTriggersExcept([]),
    permissionStatus: getPermissionStatus,
    requestPermission: () => notifee.requestPermission(),
    getDeliveryStatus,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToPresses,
  };
}
