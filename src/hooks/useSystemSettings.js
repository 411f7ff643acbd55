import { useServiceContext } from '../contexts/ServiceContext';

export function useOpenSystemSettings() {
  return useServiceContext().openSystemSettings;
}
