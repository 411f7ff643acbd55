import { ErrorBoundary } from 'react-error-boundary';
import { useServiceContext } from '../contexts/ServiceContext';
import { usePreferences } from '../hooks/usePreferences';

/** Has no view of its own, so it takes no space without an ad. */
export function AdSlot() {
  const { Banner } = useServiceContext().ads;
  if (usePreferences().settings.adsRemoved) return null;
  return (
    <ErrorBoundary fallback={null}>
      <Banner />
    </ErrorBoundary>
  );
}
