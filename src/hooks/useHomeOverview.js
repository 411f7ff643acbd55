import { loadHomeOverview } from '../services/homeService';
import { useToday } from './useClock';
import { useScreenQuery } from './useServiceQuery';

export function useHomeOverview() {
  return useScreenQuery('homeOverview', loadHomeOverview, { today: useToday() });
}
