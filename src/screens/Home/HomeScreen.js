import { useTranslation } from 'react-i18next';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { QueryContent } from '../../components/QueryContent';
import { RestoreButton } from '../../components/restore/RestoreButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { formatLongDate } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import { useHideSplash } from '../../hooks/useHideSplash';
import { useHomeOverview } from '../../hooks/useHomeOverview';
import { usePreferences } from '../../hooks/usePreferences';
import { BackupReminderRow } from './BackupReminderRow';
import { IncomeLimitRow } from './IncomeLimitRow';
import { NextPaydayCard } from './NextPaydayCard';
import { ShiftStatusSection } from './ShiftStatusSection';
import { WeekCard } from './WeekCard';

function HomeContent({ overview }) {
  const { hasWorkplaces, nearbyShifts, nextPayday, followingPayday, week } = overview;
  const { annualIncomeLimit } = usePreferences().settings;
  if (!hasWorkplaces) {
    return (
      <NoWorkplaceState>
        <RestoreButton />
      </NoWorkplaceState>
    );
  }
  return (
    <ScreenScrollView hasBottomClearance>
      <ShiftStatusSection pricedShifts={nearbyShifts} />
      {nextPayday && <NextPaydayCard nextPayday={nextPayday} followingPayday={followingPayday} />}
      <WeekCard week={week} />
      {annualIncomeLimit !== null && <IncomeLimitRow />}
      <BackupReminderRow />
    </ScreenScrollView>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const overviewQuery = useHomeOverview();
  useHideSplash(!overviewQuery.isPending);

  const addShiftAction = {
    label: t('shift.add'),
    onPress: () => navigation.navigate('ShiftEditor'),
  };
  return (
    <Screen
      title={formatLongDate(today, t)}
      floatingAction={overviewQuery.data?.hasWorkplaces && addShiftAction}
    >
      <QueryContent query={overviewQuery}>
        {(overview) => <HomeContent overview={overview} />}
      </QueryContent>
    </Screen>
  );
}
