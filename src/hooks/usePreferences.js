import { useTranslation } from 'react-i18next';
import { loadPreferences, saveSettings } from '../services/preferenceService';
import { useServiceMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';
import { showWriteSuccess } from './useUndo';

export function usePreferencesQuery() {
  return useServiceQuery('preferences', loadPreferences);
}

/** Returns `{ settings, deviceState }`, which `App` loads before it renders any screen. */
export function usePreferences() {
  return usePreferencesQuery().data;
}

export function useSaveSettings() {
  const { t } = useTranslation();
  return useServiceMutation(saveSettings, { onSuccess: () => showWriteSuccess(t('common.saved')) });
}
