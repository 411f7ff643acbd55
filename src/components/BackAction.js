import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconAction } from './IconAction';

export function BackAction({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction icon="arrow-left" label={t('common.back')} onPress={onPress ?? navigation.goBack} />
  );
}
