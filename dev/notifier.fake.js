/**
 * An in-memory `Notifier`. `items` is the pending set, and the statuses can be assigned at any
 * time. A prompt grants an `undetermined` permission.
 */
export function createFakeNotifier({
  permission = 'undetermined',
  exactAlarms = 'granted',
  blockedChannelIds = [],
} = {}) {
  let pressListener = null;

  return {
    items: [],
    permission,
    exactAlarms,
    blockedChannelIds,
    // The target of the press that launches the app.
    initialTarget: null,

    async schedule(items) {
      if (this.permission !== 'granted') return 'denied';
      this.items = items;
      return 'ok';
    },
    async cancelAll() {
      this.items = [];
    },
    async permissionStatus() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission === 'undetermined') this.permission = 'granted';
    },
    async getDeliveryStatus() {
      return { exactAlarms: this.exactAlarms, blockedChannelIds: this.blockedChannelIds };
    },
    async openAlarmSettings() {
      this.exactAlarms = 'granted';
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (this.initialTarget) listener(this.initialTarget);
      return () => {
        pressListener = null;
      };
    },
    emitPress: (target) => pressListener(target),
  };
}
