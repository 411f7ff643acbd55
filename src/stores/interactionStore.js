import { create } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export const useInteractionStore = create(() => ({ openDialogCount: 0, isSuppressingTaps: false }));

/** Counts an open dialog until the returned function is called. */
export function registerOpenDialog() {
  useInteractionStore.setState(({ openDialogCount }) => ({ openDialogCount: openDialogCount + 1 }));
  return () =>
    useInteractionStore.setState(({ openDialogCount }) => ({
      openDialogCount: openDialogCount - 1,
    }));
}

/** Keeps the second tap of a double tap from reaching the screen that replaces the current one. */
export function suppressDoubleTap() {
  useInteractionStore.setState({ isSuppressingTaps: true });
  setTimeout(
    () => useInteractionStore.setState({ isSuppressingTaps: false }),
    DOUBLE_TAP_TIMEOUT_MS,
  );
}
