import { create } from 'zustand';

export const useReminderSyncStore = create(() => ({ requestCount: 0, hasFailed: false }));

/** Makes `useReminderSync` run again. */
export function requestReminderSync() {
  useReminderSyncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}

export function setReminderSyncStatus(status) {
  useReminderSyncStore.setState({ hasFailed: status === 'error' });
}
