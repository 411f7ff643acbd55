import { parseISO } from 'date-fns/parseISO';

/** A stopped clock. `localDateTime` is `yyyy-MM-dd HH:mm` in the local time zone. */
export function createFakeClock(localDateTime) {
  let currentDateTime = localDateTime;
  return {
    now: () => parseISO(currentDateTime),
    setDateTime(nextDateTime) {
      currentDateTime = nextDateTime;
    },
  };
}
