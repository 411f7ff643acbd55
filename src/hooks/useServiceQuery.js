import { useNavigationState, useRoute } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServiceContext } from '../contexts/ServiceContext';

const SCREEN_CACHE_TIMEOUT_MS = 300_000;

/**
 * Loads `loadData(serviceContext, parameters)` and reloads it after each commit. The result is
 * dropped with its last observer, so a later mount never starts from records that were deleted.
 */
export function useServiceQuery(queryName, loadData, parameters, queryOptions) {
  const serviceContext = useServiceContext();
  return useQuery({
    queryKey: [queryName, parameters],
    queryFn: () => loadData(serviceContext, parameters),
    placeholderData: keepPreviousData,
    gcTime: 0,
    ...queryOptions,
  });
}

/**
 * A query for what a screen displays. A commit reloads it in the stack and in the selected tab, so
 * an editor returns to current data. Another tab reloads when it is selected.
 */
export function useScreenQuery(queryName, loadData, parameters, queryOptions) {
  const { key } = useRoute();
  const isSubscribed = useNavigationState(
    ({ type, routes, index }) => type === 'stack' || routes[index].key === key,
  );
  return useServiceQuery(queryName, loadData, parameters, {
    subscribed: isSubscribed,
    gcTime: SCREEN_CACHE_TIMEOUT_MS,
    ...queryOptions,
  });
}

/**
 * A query for a form's initial values. Each mount loads its own, so two forms never share a new id.
 */
export function useDraftQuery(queryName, loadData, parameters) {
  return useServiceQuery(`${queryName}/${useId()}`, loadData, parameters, {
    staleTime: 'static',
    placeholderData: undefined,
  });
}
