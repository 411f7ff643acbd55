import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

const DUPLICATE_TIMEOUT_MS = 30_000;

/**
 * Registers Notifee's handlers and returns `subscribeToPresses(listener)`. The listener receives
 * the target of each pressed notification, including one pressed before the subscription.
 */
export function registerPressHandlers() {
  let pressListener = null;
  let undeliveredTarget = null;
  let lastPress = null;

  // Android can report the press that launched the app both as an event and as the initial
  // notification.
  function handlePress({ id, data }) {
    if (lastPress?.id === id && Date.now() - lastPress.timestamp < DUPLICATE_TIMEOUT_MS) return;
    lastPress = { id, timestamp: Date.now() };
    if (pressListener) pressListener(data);
    else undeliveredTarget = data;
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  async function handleInitialPress() {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) handlePress(initialPress.notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return function subscribeToPresses(listener) {
    pressListener = listener;
    if (undeliveredTarget) listener(undeliveredTarget);
    undeliveredTarget = null;
    if (Platform.OS === 'android') handleInitialPress();
    return () => {
      pressListener = null;
    };
  };
}
