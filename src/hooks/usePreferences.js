import { loadPreferences, saveSettings } from '../services/preferenceService';
import { useActionMutation, useServiceMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';

export const PREFERENCES_QUERY_NAME = 'preferences';

export function usePreferencesQuery() {
  return useServiceQuery(PREFERENCES_QUERY_NAME, loadPreferences);
}

/** Returns `{ settings, deviceState }`, which `App` loads before it renders any screen. */
export function usePreferences() {
  return usePreferencesQuery().data;
}

export function useSaveSettings() {
  return useServiceMutation(saveSettings, { successKey: 'common.saved' });
}

/** For a control that applies at once, without a form. */
export function useChangeSettings() {
  return useActionMutation(saveSettings);
}
