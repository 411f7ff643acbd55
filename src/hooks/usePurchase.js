import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { loadProduct, purchaseUpgrade, restorePurchase } from '../services/purchaseService';
import { showSnackbar } from '../stores/snackbarStore';
import { PREFERENCES_QUERY_NAME } from './usePreferences';
import { useExclusiveMutation } from './useServiceMutation';
import { useServiceQuery } from './useServiceQuery';

function useBillingMutation(group, runRequest, onCancelled) {
  const queryClient = useQueryClient();
  return useExclusiveMutation(group, runRequest, {
    onSuccess: async (status) => {
      if (status === 'ok')
        await queryClient.invalidateQueries({ queryKey: [PREFERENCES_QUERY_NAME] });
      if (status === 'cancelled') onCancelled?.();
    },
  });
}

export function useProduct() {
  // A commit waits for the queries that it reloads, and must not wait for the store.
  return useServiceQuery('product', loadProduct, undefined, { staleTime: 'static' });
}

export function usePurchase() {
  return useBillingMutation('billing', purchaseUpgrade);
}

export function useRestorePurchase() {
  const { t } = useTranslation();
  return useBillingMutation('billing', restorePurchase, () =>
    showSnackbar(t('upgrade.nothingToRestore')),
  );
}

export function useRestorePurchaseAtLaunch() {
  const startRestore = useEffectEvent(useBillingMutation('launchRestore', restorePurchase).mutate);
  useEffect(() => {
    startRestore();
  }, []);
}
