import { formatDate } from './date';
import { formatTimeRange } from './time';

/** Identifies a shift in a sentence: `Tue, Apr 6, 22:00–07:00 at Aoba Hospital`. */
export function formatShiftReference(shift, workplaces, t) {
  return t('shift.reference', {
    date: formatDate(shift.date, t),
    times: formatTimeRange(shift, t),
    workplace: workplaces.find(({ id }) => id === shift.workplaceId).name,
  });
}
