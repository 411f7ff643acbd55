import { offsetDate } from '../../src/domain/date';
import { buildSampleBackup } from './sampleBackup';
import { createSequentialId } from './sequentialId';

// Paid before 2027, so that the history changes no figure on the screens of the sample date.
const LAST_HISTORY_DATE = '2026-10-31';
const DAILY_TIME_RANGES = [
  { start: '06:00', end: '09:00' },
  { start: '10:00', end: '13:00' },
  { start: '14:00', end: '18:00' },
  { start: '21:00', end: '01:00' },
];

/** Returns the sample data preceded by enough history to total `shiftCount` shifts. */
export function buildLargeBackup(language, shiftCount) {
  const backup = buildSampleBackup(language);
  const historyShifts = Array.from({ length: shiftCount - backup.shifts.length }, (_, index) => ({
    ...backup.shifts[index % backup.shifts.length],
    ...DAILY_TIME_RANGES[index % DAILY_TIME_RANGES.length],
    id: createSequentialId(1, index),
    date: offsetDate(LAST_HISTORY_DATE, -Math.floor(index / DAILY_TIME_RANGES.length)),
    breakMin: 0,
    templateId: null,
    updatedAt: '2026-11-01T00:00:00.000Z',
  }));
  return { ...backup, shifts: [...historyShifts.reverse(), ...backup.shifts] };
}
