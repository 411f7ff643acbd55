import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null, sequenceNumber: 0 }));

function setSnackbar(snackbar) {
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    snackbar,
    sequenceNumber: sequenceNumber + 1,
  }));
}

/**
 * Shows `message`, a string or a function of `t`, with an optional `{ label, onPress, isUndo? }`.
 * An Undo that it covers reappears when it closes, because only a write invalidates an Undo.
 */
export function showSnackbar(message, action) {
  const currentSnackbar = useSnackbarStore.getState().snackbar;
  const coveredSnackbar = currentSnackbar?.action?.isUndo
    ? currentSnackbar
    : currentSnackbar?.coveredSnackbar;
  setSnackbar({ message, action, coveredSnackbar });
}

export function closeSnackbar() {
  setSnackbar(useSnackbarStore.getState().snackbar?.coveredSnackbar ?? null);
}

/** Removes the snackbar and any Undo that it covers. */
export function clearSnackbars() {
  setSnackbar(null);
}
