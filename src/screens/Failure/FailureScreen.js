import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PageBackground } from '../../components/PageBackground';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useHideSplash } from '../../hooks/useHideSplash';

function FailureScreen({ title, message, onRetry }) {
  const { t } = useTranslation();
  useHideSplash(true);
  return (
    <PageBackground>
      <ScreenScrollView>
        <EmptyState
          icon="database-alert-outline"
          title={title}
          message={message}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
        />
      </ScreenScrollView>
    </PageBackground>
  );
}

/** Replaces the navigator when the database does not open. The database is never reset. */
export function DatabaseFailureScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const messageKey =
    error.code === 'databaseTooNew' ? 'errors.databaseTooNew' : 'errors.openFailedMessage';
  return (
    <FailureScreen title={t('errors.openFailedTitle')} message={t(messageKey)} onRetry={onRetry} />
  );
}

/** The fallback of the root error boundary. */
export function RenderFailureScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('errors.loadFailedTitle')}
      message={t('errors.loadFailedMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}
