import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { dismissSnackbar, showSnackbar } from '../stores/snackbarStore';

/**
 * Returns `{ mutate, isPending, isSuccess, error }` for `writeData(serviceContext, input)`. The caller
 * displays `error`. `onSuccess(result, input)` runs after the visible queries have reloaded.
 * `mutate` ignores calls while any mutation is pending, so a double tap writes once.
 */
export function useServiceMutation(writeData, { onSuccess, onError } = {}) {
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();

  const mutation = useMutation({
    mutationFn: (input) => writeData(serviceContext, input),
    // An Undo on display is valid only for the state that this write is about to change.
    onMutate: dismissSnackbar,
    onSuccess: async (result, input) => {
      await queryClient.invalidateQueries();
      onSuccess?.(result, input);
    },
    onError,
  });

  function runMutation(input, callbacks) {
    if (queryClient.isMutating() > 0) return;
    // An open keyboard would cover the snackbar that reports the result.
    Keyboard.dismiss();
    mutation.mutate(input, callbacks);
  }

  const { isPending, isSuccess, error } = mutation;
  return { mutate: runMutation, isPending, isSuccess, error };
}

/** A mutation outside a form. A failure shows a snackbar whose Retry repeats the same input. */
export function useActionMutation(writeData, { onSuccess } = {}) {
  const { t } = useTranslation();
  const mutation = useServiceMutation(writeData, {
    onSuccess,
    onError: (error, input) =>
      showSnackbar(t('errors.writeFailed'), {
        label: t('common.retry'),
        onPress: () => mutation.mutate(input),
      }),
  });
  return mutation;
}
