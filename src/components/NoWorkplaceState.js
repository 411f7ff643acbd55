import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

/** Fills a screen that needs a workplace. `children` are further actions. */
export function NoWorkplaceState({ hasArchivedWorkplaces = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="calendar-month"
        hasBadges
        title={t('workplace.emptyTitle')}
        message={t(
          hasArchivedWorkplaces ? 'workplace.allArchivedMessage' : 'workplace.emptyMessage',
        )}
        action={{
          label: t('workplace.add'),
          onPress: () => navigation.navigate('WorkplaceEditor'),
        }}
      >
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
}
