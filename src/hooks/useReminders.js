import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { hasReminderTarget, syncReminders } from '../services/reminderService';
import { dismissOpenDialogs } from '../stores/interactionStore';
import {
  requestReminderSync,
  setReminderSyncStatus,
  useReminderSyncStore,
} from '../stores/reminderSyncStore';
import { PERMISSIONS_QUERY_NAME } from './usePermissions';

/** Synchronizes reminders at launch, on foreground, on a language change and on each request. */
export function useReminderSync() {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();
  const requestCount = useReminderSyncStore((state) => state.requestCount);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') requestReminderSync();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    syncReminders(serviceContext, t)
      .catch(() => 'error')
      .then((status) => {
        setReminderSyncStatus(status);
        return queryClient.invalidateQueries({ queryKey: [PERMISSIONS_QUERY_NAME] });
      });
  }, [requestCount, serviceContext, queryClient, t]);
}

/** Opens the shift or payday of a pressed reminder, or Home when it no longer exists. */
export function useReminderPresses() {
  const serviceContext = useServiceContext();
  const navigation = useNavigation();

  useEffect(() => {
    async function openTarget(target) {
      dismissOpenDialogs();
      if (await hasReminderTarget(serviceContext, target))
        navigation.navigate(target.shiftId ? 'ShiftEditor' : 'Payday', target);
      else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }

    return serviceContext.notifier.subscribeToPresses(openTarget);
  }, [serviceContext, navigation]);
}
