import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PageBackground } from '../../components/PageBackground';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useHideSplash } from '../../hooks/useHideSplash';

/** Replaces the navigator when the database does not open. The database is never reset. */
export function StartupErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  useHideSplash(true);
  return (
    <PageBackground>
      <ScreenScrollView>
        <EmptyState
          icon="database-alert-outline"
          title={t('errors.openFailedTitle')}
          message={t(
            error.code === 'databaseTooNew' ? 'errors.databaseTooNew' : 'errors.openFailedMessage',
          )}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScreenScrollView>
    </PageBackground>
  );
}
