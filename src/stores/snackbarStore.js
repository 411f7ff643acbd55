import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null, sequenceNumber: 0 }));

/** Replaces the current snackbar. The optional `action` is `{ label, onPress }`. */
export function showSnackbar(message, action) {
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    snackbar: { message, action },
    sequenceNumber: sequenceNumber + 1,
  }));
}

export function dismissSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
