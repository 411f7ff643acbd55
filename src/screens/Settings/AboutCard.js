import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../components/AppDialog';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { DialogRow } from './SettingRows';

export function AboutCard() {
  const { t } = useTranslation();
  return (
    <RowCard title={t('about.title')}>
      <ListRow
        icon="information-outline"
        title={t('about.version')}
        value={Constants.expoConfig?.version}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('about.privacy')}
        description={t('about.privacyText')}
      />
      <DialogRow
        icon="format-font"
        title={t('about.fontLicence')}
        renderDialog={(closeDialog) => (
          <AppDialog
            title={t('about.fontLicence')}
            message={t('about.fontLicenceText')}
            dismissLabel={t('common.dismiss')}
            onDismiss={closeDialog}
          />
        )}
      />
    </RowCard>
  );
}
