import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { formatLastBackup } from '../../formatters/backup';
import { useToday } from '../../hooks/useClock';
import { usePermissions } from '../../hooks/usePermissions';
import { useChangeSettings, usePreferences } from '../../hooks/usePreferences';
import { AboutCard } from './AboutCard';
import { GeneralCard } from './GeneralCard';
import { PermissionsCard } from './PermissionsCard';
import { RemindersCard } from './RemindersCard';
import { UpgradeCard } from './UpgradeCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { settings } = usePreferences();
  const permissionsQuery = usePermissions();
  const { mutate: changeSettings } = useChangeSettings();

  return (
    <Screen title={t('tabs.Settings')}>
      <ScreenScrollView>
        <RemindersCard
          settings={settings}
          permissions={permissionsQuery.data}
          onChange={changeSettings}
        />
        <GeneralCard settings={settings} onChange={changeSettings} />
        <RowCard title={t('settings.yourData')}>
          <ListRow
            icon="tray-arrow-up"
            title={t('export.title')}
            description={formatLastBackup(settings.lastBackupAt, t, today)}
            onPress={() => navigation.navigate('Export')}
          />
        </RowCard>
        <PermissionsCard permissionsQuery={permissionsQuery} />
        <UpgradeCard isPurchased={settings.adsRemoved} />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
