import { loadPreferences } from '../services/preferenceService';
import { useServiceQuery } from './useServiceQuery';

export function usePreferencesQuery() {
  return useServiceQuery('preferences', loadPreferences);
}

/** Returns `{ settings, deviceState }`, which `App` loads before it renders any screen. */
export function usePreferences() {
  return usePreferencesQuery().data;
}
