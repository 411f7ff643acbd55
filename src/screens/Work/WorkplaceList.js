import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { WorkplaceCard } from './WorkplaceCard';

export function WorkplaceList({ overviews }) {
  if (overviews.length === 0) return <NoWorkplaceState />;
  return (
    <ScreenScrollView hasBottomClearance>
      {overviews.map(({ workplace, nextPayday }) => (
        <WorkplaceCard key={workplace.id} workplace={workplace} nextPayday={nextPayday} />
      ))}
    </ScreenScrollView>
  );
}
