import { loadYear } from '../services/yearService';
import { useToday } from './useClock';
import { useScreenQuery } from './useServiceQuery';

export function useYear(year) {
  return useScreenQuery('year', loadYear, { year, today: useToday() });
}
