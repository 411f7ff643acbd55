import { create } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 300;
let suppressionTimeoutId;

// `dialogDismissers` holds the dismiss callback of each open dialog.
export const useInteractionStore = create(() => ({
  dialogDismissers: [],
  isSuppressingTaps: false,
}));

function setDialogDismissers(dialogDismissers) {
  useInteractionStore.setState({ dialogDismissers });
  suppressDoubleTap();
}

/** Registers an open dialog until the returned function is called. */
export function registerOpenDialog(dismissDialog) {
  const { getState } = useInteractionStore;
  setDialogDismissers([...getState().dialogDismissers, dismissDialog]);
  return () =>
    setDialogDismissers(
      getState().dialogDismissers.filter((dismisser) => dismisser !== dismissDialog),
    );
}

export function dismissOpenDialogs() {
  for (const dismissDialog of useInteractionStore.getState().dialogDismissers) dismissDialog();
}

/** Keeps the second tap of a double tap from reaching a screen or dialog that has just appeared. */
export function suppressDoubleTap() {
  useInteractionStore.setState({ isSuppressingTaps: true });
  clearTimeout(suppressionTimeoutId);
  suppressionTimeoutId = setTimeout(
    () => useInteractionStore.setState({ isSuppressingTaps: false }),
    DOUBLE_TAP_TIMEOUT_MS,
  );
}
