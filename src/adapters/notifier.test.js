import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const isAndroid = Platform.OS === 'android';
const pressedNotification = { id: 'shift-1', data: { shiftId: '1' } };
const pressEvent = { type: EventType.PRESS, detail: { notification: pressedNotification } };

function buildItem(overrides) {
  return {
    id: 'shift-1',
    timestamp: Date.now() + 60_000,
    channel: { id: 'shift', name: 'Shift reminders' },
    title: 'Shift at Hospital',
    body: 'Tue, Apr 6',
    target: { shiftId: '1' },
    ...overrides,
  };
}

function setNativeSettings({ authorizationStatus = 1, alarm = 1 } = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function setPendingTriggers(items) {
  notifee.getTriggerNotifications.mockResolvedValue(
    items.map(({ id, timestamp }) => ({ notification: { id }, trigger: { timestamp } })),
  );
}

async function scheduleOneItem(overrides) {
  await createNotifier().schedule([buildItem(overrides)]);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function listCreatedIds() {
  return notifee.createTriggerNotification.mock.calls.map(([notification]) => notification.id);
}

async function collectPresses(notifier) {
  const targets = [];
  notifier.subscribeToPresses((target) => targets.push(target));
  await new Promise((resolve) => setTimeout(resolve, 0));
  return targets;
}

beforeEach(() => {
  jest.clearAllMocks();
  setNativeSettings();
  setPendingTriggers([]);
  notifee.getChannels.mockResolvedValue([]);
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
  setNativeSettings({ authorizationStatus });

  expect(await createNotifier().permissionStatus()).toBe(expected);
});

describe('schedule', () => {
  it('creates nothing without permission', async () => {
    setNativeSettings({ authorizationStatus: 0 });

    expect(await createNotifier().schedule([buildItem()])).toBe('denied');
    expect(listCreatedIds()).toEqual([]);
  });

  it('cancels only obsolete triggers', async () => {
    setPendingTriggers([buildItem(), buildItem({ id: 'shift-2' })]);

    await scheduleOneItem();

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['shift-2']]]);
  });

  it('keeps a trigger that is due but not yet delivered', async () => {
    setPendingTriggers([buildItem({ id: 'shift-2', timestamp: Date.now() - 300_000 })]);

    await scheduleOneItem();

    expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
  });

  it('cancels the trigger of a moved shift without permission', async () => {
    setNativeSettings({ authorizationStatus: 0 });
    setPendingTriggers([buildItem({ timestamp: Date.now() + 999_000 })]);

    await createNotifier().schedule([buildItem()]);

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['shift-1']]]);
  });

  it('creates the channel with sound', async () => {
    await scheduleOneItem();

    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'shift', sound: 'default' });
  });

  it('creates the channel before its trigger', async () => {
    await scheduleOneItem();

    expect(notifee.createChannel.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.createTriggerNotification.mock.invocationCallOrder[0],
    );
  });

  it.each([
    ['ios.sound', 'default'],
    ['android.smallIcon', 'ic_notification'],
    ['android.pressAction.id', 'default'],
    ['data', { shiftId: '1' }],
  ])('sets %s', async (propertyPath, expected) => {
    expect((await scheduleOneItem()).notification).toHaveProperty(propertyPath, expected);
  });

  it('resolves to error when an item fails', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('injected failure'));

    expect(await createNotifier().schedule([buildItem()])).toBe('error');
  });

  it('escapes HTML on Android only', async () => {
    const { notification } = await scheduleOneItem({ title: 'A&<b>' });

    expect(notification.title).toBe(isAndroid ? 'A&#38;&#60;b&#62;' : 'A&<b>');
  });

  it('skips a timestamp that is about to pass', async () => {
    await createNotifier().schedule([
      buildItem({ timestamp: Date.now() + 10 }),
      buildItem({ id: 'shift-2' }),
    ]);

    expect(listCreatedIds()).toEqual(['shift-2']);
  });

  it('continues after one item throws', async () => {
    notifee.createTriggerNotification.mockImplementationOnce(() => {
      throw new Error('trigger.timestamp must be in the future');
    });

    await createNotifier().schedule([buildItem(), buildItem({ id: 'shift-2' })]);

    expect(listCreatedIds()).toEqual(['shift-1', 'shift-2']);
  });
});

it('cancels all by id, which leaves displayed notifications', async () => {
  setPendingTriggers([buildItem()]);

  await createNotifier().cancelAll();

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['shift-1']]]);
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
});

describe('presses', () => {
  it('delivers a foreground press', async () => {
    const targets = await collectPresses(createNotifier());

    notifee.onForegroundEvent.mock.lastCall[0](pressEvent);

    expect(targets).toEqual([{ shiftId: '1' }]);
  });

  it('delivers once a press that precedes the subscription and is also the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: pressedNotification });
    const notifier = createNotifier();

    await notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);

    expect(await collectPresses(notifier)).toEqual([{ shiftId: '1' }]);
  });
});

if (isAndroid) {
  it('delivers the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: pressedNotification });

    expect(await collectPresses(createNotifier())).toEqual([{ shiftId: '1' }]);
  });

  it.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with alarm setting %i, uses %s', async (alarm, expectedType) => {
    setNativeSettings({ alarm });

    expect((await scheduleOneItem()).trigger.alarmManager).toEqual({
      type: AlarmType[expectedType],
    });
  });

  it('reports a blocked channel', async () => {
    notifee.getChannels.mockResolvedValue([
      { id: 'shift', blocked: true },
      { id: 'payday', blocked: false },
    ]);

    expect((await createNotifier().getDeliveryStatus()).blockedChannelIds).toEqual(['shift']);
  });
}
