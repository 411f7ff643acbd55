import { useTranslation } from 'react-i18next';
import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useWorkplaceOverviews } from '../../hooks/useWorkplaces';
import { WorkplaceCard } from './WorkplaceCard';

function WorkplaceList({ overviews }) {
  if (overviews.length === 0) return <NoWorkplaceState />;
  return (
    <ScreenScrollView hasFloatingAction>
      {overviews.map(({ workplace, nextPayday }) => (
        <WorkplaceCard key={workplace.id} workplace={workplace} nextPayday={nextPayday} />
      ))}
    </ScreenScrollView>
  );
}

export function WorkScreen({ navigation }) {
  const { t } = useTranslation();
  const overviewsQuery = useWorkplaceOverviews();
  const addAction = {
    label: t('workplace.add'),
    onPress: () => navigation.navigate('WorkplaceEditor'),
  };
  return (
    <Screen title={t('tabs.Work')} floatingAction={overviewsQuery.data?.length > 0 && addAction}>
      <QueryContent query={overviewsQuery}>
        {(overviews) => <WorkplaceList overviews={overviews} />}
      </QueryContent>
    </Screen>
  );
}
