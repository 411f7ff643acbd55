import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServiceContext } from '../contexts/ServiceContext';

/** Caches `loadData(serviceContext, parameters)` under `queryName` until the next commit. */
export function useServiceQuery(queryName, loadData, parameters, queryOptions) {
  const serviceContext = useServiceContext();
  return useQuery({
    queryKey: [queryName, parameters],
    queryFn: () => loadData(serviceContext, parameters),
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
}

/** A query for what a screen displays. After a commit, a hidden screen reloads on its next focus. */
export function useScreenQuery(queryName, loadData, parameters) {
  return useServiceQuery(queryName, loadData, parameters, { subscribed: useIsFocused() });
}

/** A query for a form's initial values. It loads once per mount and is never served from cache. */
export function useDraftQuery(queryName, loadData, parameters) {
  return useServiceQuery(queryName, loadData, parameters, {
    staleTime: 'static',
    gcTime: 0,
    placeholderData: undefined,
  });
}
