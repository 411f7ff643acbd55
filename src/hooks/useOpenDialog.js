import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { registerOpenDialog } from '../stores/interactionStore';

/** Registers the calling component as an open dialog that the optional `onDismiss` closes. */
export function useOpenDialog(onDismiss) {
  const dismissDialog = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    // An open keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    return registerOpenDialog(() => dismissDialog());
  }, []);
}
