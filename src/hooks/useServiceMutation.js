import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { clearSnackbars, showSnackbar } from '../stores/snackbarStore';

/**
 * Returns `{ mutate, isPending, isSuccess, error }` for `writeData(serviceContext, input)`. The
 * caller displays `error`. `onSuccess(result, input)` runs after the visible queries have reloaded.
 * While any mutation is pending, `mutate` does nothing and returns false, so a double tap writes once.
 */
export function useServiceMutation(writeData, { onSuccess, ...otherCallbacks } = {}) {
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();

  const mutation = useMutation({
    mutationFn: (input) => writeData(serviceContext, input),
    onSuccess: async (result, input) => {
      // An Undo is valid only for the state that directly followed its change.
      if (!result?.isUnchanged) clearSnackbars();
      await queryClient.invalidateQueries();
      onSuccess?.(result, input);
    },
    ...otherCallbacks,
  });

  function runMutation(input) {
    if (queryClient.isMutating() > 0) return false;
    // An open keyboard would cover the snackbar that reports the result.
    Keyboard.dismiss();
    mutation.mutate(input);
    return true;
  }

  const { isPending, isSuccess, error } = mutation;
  return { mutate: runMutation, isPending, isSuccess, error };
}

/** A mutation outside a form. A failure shows a snackbar whose Retry repeats the same input. */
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
