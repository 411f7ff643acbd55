import { loadSummary } from '../services/summaryService';
import { useToday } from './useClock';
import { useScreenQuery } from './useServiceQuery';

export function useSummary(filter) {
  return useScreenQuery('summary', loadSummary, { ...filter, today: useToday() });
}
