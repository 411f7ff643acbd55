import { create } from 'zustand';

export const useReminderSyncStore = create(() => ({ requestCount: 0 }));

/** Makes `useReminderSync` run again. */
export function requestReminderSync() {
  useReminderSyncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
