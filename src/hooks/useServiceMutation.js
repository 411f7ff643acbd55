import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { requestReminderSync } from '../stores/reminderSyncStore';
import { clearSnackbars, showSnackbar } from '../stores/snackbarStore';
import { showWriteSuccess } from './feedback';

/**
 * TanStack Query's mutation of `runService(serviceContext, input)`. While any mutation of the same
 * `group` is pending, `mutate(input)` does nothing and returns false, so a double tap runs once.
 * With the translation key `failureKey`, a failure shows a snackbar whose Retry repeats `input`.
 */
export function useExclusiveMutation(group, runService, { failureKey, ...callbacks } = {}) {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();
  const mutationKey = [group];
  const mutation = useMutation({
    mutationKey,
    mutationFn: (input) => runService(serviceContext, input),
    onError: failureKey && offerRetry,
    ...callbacks,
  });

  function offerRetry(error, input) {
    showSnackbar(t(failureKey), { label: t('common.retry'), onPress: () => runMutation(input) });
  }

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
 * A write whose caller displays `error`. After the visible queries have reloaded, it shows the text
 * of the translation key `successKey` and calls `onSuccess`; both are optional.
 */
export function useServiceMutation(writeData, { successKey, onSuccess, ...otherOptions } = {}) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useExclusiveMutation('write', writeData, {
    onSuccess: async (result, input) => {
      // An Undo is valid only for the state that directly followed its change.
      if (!result?.isUnchanged) clearSnackbars();
      await queryClient.invalidateQueries();
      requestReminderSync();
      if (successKey) showWriteSuccess(t(successKey));
      onSuccess?.(result, input);
    },
    ...otherOptions,
  });
}

/** A write outside a form. A failure shows a snackbar whose Retry repeats the same input. */
export function useActionMutation(writeData, options) {
  return useServiceMutation(writeData, { ...options, failureKey: 'errors.writeFailed' });
}
