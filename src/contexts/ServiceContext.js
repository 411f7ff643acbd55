import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { createServiceContext } from '../services/serviceContext';

const ServiceContext = createContext(null);

function createQueryClient() {
  return new QueryClient({
    // The data is local: it changes only through a mutation, and being offline must not pause it.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export function ServiceProvider({ adapters, children }) {
  const [serviceContext] = useState(() => createServiceContext(adapters));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServiceContext value={serviceContext}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServiceContext>
  );
}

/** Returns the adapters and the database queue; see `createServiceContext`. */
export function useServiceContext() {
  return useContext(ServiceContext);
}
