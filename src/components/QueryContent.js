import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { ScreenScrollView } from './ScreenScrollView';

/** Renders `children(query.data)`, a failure with Retry, or nothing during the first load. */
export function QueryContent({ query, children }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="database-alert-outline"
          title={t('errors.loadFailedTitle')}
          message={t('errors.loadFailedMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
        />
      </ScreenScrollView>
    );
  }
  return query.data === undefined ? null : children(query.data);
}

/** The failure state of a query that serves only part of a screen. */
export function QueryFailureNotice({ query }) {
  const { t } = useTranslation();
  if (!query.isError) return null;
  return (
    <Notice tone="error" message={t('errors.sectionFailed')} onRetry={() => query.refetch()} />
  );
}
