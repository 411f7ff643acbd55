import { NoWorkplaceState } from '../../components/NoWorkplaceState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { WorkplaceCard } from './WorkplaceCard';

export function WorkplaceList({ items: overviews }) {
  if (overviews.length === 0) return <NoWorkplaceState />;
  return (
    <ScreenScrollView hasFloatingAction>
      {overviews.map(({ workplace, nextPayday }) => (
        <WorkplaceCard key={workplace.id} workplace={workplace} nextPayday={nextPayday} />
      ))}
    </ScreenScrollView>
  );
}
