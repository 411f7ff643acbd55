import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAction } from './IconAction';

/** A header button that opens Export with `selection`. */
export function ExportAction({ selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="share-variant-outline"
      label={t('export.open')}
      onPress={() => navigation.navigate('Export', { selection })}
    />
  );
}
