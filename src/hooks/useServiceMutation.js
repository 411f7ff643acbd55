import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { requestReminderSync } from '../stores/reminderSyncStore';
import { clearSnackbars, showSnackbar } from '../stores/snackbarStore';

/**
 * TanStack Query's mutation of `runService(serviceContext, input)`. While any mutation of the same
 * `group` is pending, `mutate(input)` does nothing and returns false, so a double tap runs once.
 */
export function useExclusiveMutation(group, runService, callbacks) {
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();
  const mutationKey = [group];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (input) => runService(serviceContext, input),
    ...callbacks,
  });

  function runMutation(input) {
    if (queryClient.isMutating({ mutationKey }) > 0) return false;
    // An open keyboard would cover the snackbar that reports the result.
    Keyboard.dismiss();
    mutation.mutate(input);
    return true;
  }

  return { ...mutation, mutate: runMutation };
}

/**
 * A write whose caller displays `error`. `onSuccess` runs after the visible queries have reloaded.
 */
export function useServiceMutation(writeData, { onSuccess, ...otherCallbacks } = {}) {
  const queryClient = useQueryClient();
  return useExclusiveMutation('write', writeData, {
    onSuccess: async (result, input) => {
      // An Undo is valid only for the state that directly followed its change.
      if (!result?.isUnchanged) clearSnackbars();
      await queryClient.invalidateQueries();
      requestReminderSync();
      onSuccess?.(result, input);
    },
    ...otherCallbacks,
  });
}

/** A write outside a form. A failure shows a snackbar whose Retry repeats the same input. */
export function useActionMutation(writeData, callbacks) {
  const { t } = useTranslation();
  const mutation = useServiceMutation(writeData, {
    ...callbacks,
    onError: (error, input) =>
      showSnackbar(t('errors.writeFailed'), {
        label: t('common.retry'),
        onPress: () => mutation.mutate(input),
      }),
  });
  return mutation;
}
