import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoTemplateState(emptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clipboard-clock-outline"
      title={t('template.emptyTitle')}
      message={t('template.emptyMessage')}
      action={{ label: t('template.add'), onPress: () => navigation.navigate('TemplateEditor') }}
      {...emptyStateProps}
    />
  );
}
