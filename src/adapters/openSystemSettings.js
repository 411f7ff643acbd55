import { Linking } from 'react-native';

/** Opens the app's page in the system settings. An adapter, because a browser has no such page. */
export function openSystemSettings() {
  return Linking.openSettings();
}
