import { useTranslation } from 'react-i18next';
import { BackAction } from '../../components/BackAction';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { findPendingQuery, PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRecentStatements } from '../../hooks/useExport';
import { useWorkplaces } from '../../hooks/useWorkplaces';
import { BackupCard } from './BackupCard';
import { ExportCard } from './ExportCard';

const DEVICE_TRANSFER_STEPS = ['save', 'transfer', 'restore'];

/** Route parameter: the optional export `selection` of the screen that opened this one. */
export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const workplacesQuery = useWorkplaces();
  const statementsQuery = useRecentStatements();
  const pendingQuery = findPendingQuery(workplacesQuery, statementsQuery);
  if (pendingQuery) return <PendingScreen title={t('export.title')} query={pendingQuery} />;

  return (
    <Screen title={t('export.title')} leftAction={<BackAction />}>
      <ScreenScrollView>
        <ExportCard
          initialSelection={route.params?.selection}
          workplaces={workplacesQuery.data}
          statements={statementsQuery.data}
        />
        <BackupCard />
        <RowCard title={t('backup.newPhoneTitle')}>
          {DEVICE_TRANSFER_STEPS.map((step, index) => (
            <ListRow
              key={step}
              icon={`numeric-${index + 1}-circle-outline`}
              title={t(`backup.newPhoneSteps.${step}`)}
              titleVariant="bodyMedium"
            />
          ))}
        </RowCard>
      </ScreenScrollView>
    </Screen>
  );
}
