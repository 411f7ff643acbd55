import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ScreenScrollView } from './ScreenScrollView';

export function NoRotationState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="calendar-sync-outline"
        title={t('rotation.emptyTitle')}
        message={t('rotation.emptyMessage')}
        action={{ label: t('rotation.add'), onPress: () => navigation.navigate('RotationEditor') }}
      />
    </ScreenScrollView>
  );
}
