import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

export function NewTemplateChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon="clipboard-plus-outline"
      label={t('template.newTitle')}
      onPress={() => navigation.navigate('TemplateEditor')}
    />
  );
}
