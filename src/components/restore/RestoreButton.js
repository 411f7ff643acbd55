import { useTranslation } from 'react-i18next';
import { useRestore } from '../../hooks/useRestore';
import { AppButton } from '../AppButton';
import { RestoreDialogs } from './RestoreDialogs';

export function RestoreButton() {
  const { t } = useTranslation();
  const restore = useRestore();
  return (
    <>
      <AppButton
        label={t('restore.start')}
        onPress={() => restore.candidateMutation.mutate('file')}
      />
      <RestoreDialogs {...restore} />
    </>
  );
}
