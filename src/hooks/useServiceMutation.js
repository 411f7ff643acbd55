import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceContext } from '../contexts/ServiceContext';
import { dismissSnackbar, showSnackbar } from '../stores/snackbarStore';

/**
 * Returns `{ mutate, isPending, isSuccess, error }` for `writeData(serviceContext, input)`. The caller
 * displays `error`. `onSuccess(result, input)` runs after the visible queries have reloaded.
 * `mutate` ignores calls while one is pending, so a double tap writes once.
 */
export function useServiceMutation(writeData, { onSuccess, onError } = {}) {
  const serviceContext = useServiceContext();
  const queryClient = useQueryClient();
  const isPendingRef = useRef(false);

  const mutation = useMutation({
    mutationFn: (input) => writeData(serviceContext, input),
    // An Undo on display is valid only for the state that this write is about to change.
    onMutate: dismissSnackbar,
    onSuccess: async (result, input) => {
      await queryClient.invalidateQueries();
      onSuccess?.(result, input);
    },
    onError,
    onSettled: () => {
      isPendingRef.current = false;
    },
  });

  function runMutation(input, callbacks) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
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
