import { loadSummary } from '../services/summaryService';
import { loadYear } from '../services/yearService';
import { useToday } from './useClock';
import { useScreenQuery } from './useServiceQuery';

export function useSummary(filter) {
  return useScreenQuery('summary', loadSummary, { ...filter, today: useToday() });
}

export function useYear(year) {
  return useScreenQuery('year', loadYear, { year, today: useToday() });
}
