import { buildShift, buildWorkplace } from '../../test/builders';
import { priceShifts } from '../domain/payTotals';
import { createI18n } from '../i18n';
import { formatDate, formatDateRange, formatDayOfMonth } from './date';
import { formatPayAssumptions } from './payBreakdown';
import { formatCountdown, formatTimeRange } from './time';
import { formatPaySchedule } from './workplace';
import { formatYen } from './yen';

const TRANSLATORS = { en: createI18n('en').t, ja: createI18n('ja').t };
const TODAY = '2027-04-06';

it.each([
  [0, '¥0'],
  [999, '¥999'],
  [9_999_999, '¥9,999,999'],
])('formats %i yen', (amount, expected) => {
  expect(formatYen(amount)).toBe(expected);
});

it.each([
  ['2027-04-09', 'en', 'Fri, Apr 9'],
  ['2028-01-25', 'en', 'Tue, Jan 25, 2028'],
  ['2027-04-09', 'ja', '4月9日(金)'],
])('formats the date %s in %s', (date, language, expected) => {
  expect(formatDate(date, TRANSLATORS[language], TODAY)).toBe(expected);
});

it.each([
  ['2027-03-01', '2027-03-31', 'en', 'Mar 1–31'],
  ['2027-02-16', '2027-03-15', 'en', 'Feb 16–Mar 15'],
  ['2026-12-01', '2026-12-31', 'en', 'Dec 1–31, 2026'],
  ['2026-12-16', '2027-01-15', 'en', 'Dec 16, 2026–Jan 15, 2027'],
  ['2027-03-01', '2027-03-31', 'ja', '3/1〜3/31'],
])('formats the range %s to %s in %s', (startDate, endDate, language, expected) => {
  expect(formatDateRange({ startDate, endDate }, TRANSLATORS[language], TODAY)).toBe(expected);
});

it.each([
  [0, 'End of month'],
  [1, '1st'],
  [11, '11th'],
  [22, '22nd'],
])('formats day %i of a month', (day, expected) => {
  expect(formatDayOfMonth(day, TRANSLATORS.en)).toBe(expected);
});

it.each([
  ['en', '22:00–07:00'],
  ['ja', '22:00〜翌7:00'],
])('formats an overnight range in %s', (language, expected) => {
  expect(formatTimeRange({ start: '22:00', end: '07:00' }, TRANSLATORS[language])).toBe(expected);
});

it.each([
  [5, 'in 5m'],
  [500, 'in 8h 20m'],
  [1440, 'in 1 day'],
  [3075, 'in 2d 3h'],
])('formats a countdown of %i minutes', (minuteCount, expected) => {
  expect(formatCountdown(minuteCount, TRANSLATORS.en)).toBe(expected);
});

it('describes a pay schedule with its forced month offset', () => {
  const workplace = buildWorkplace({ closingDay: 20, payDay: 10, payMonthOffset: 0 });

  expect(formatPaySchedule(workplace, TRANSLATORS.ja)).toBe('20日締め・翌月10日払い');
});

it.each([
  [{ start: '09:00', end: '18:00', breakMin: 60 }, []],
  [{ start: '22:00', end: '05:00', breakMin: 60 }, []],
  [{ start: '22:00', end: '07:00', breakMin: 60 }, ['Break counted as 06:00–07:00']],
  [{ start: '09:00', end: '19:00' }, ['Overtime starts after 8h']],
])('lists only the assumptions that affect the pay of %j', (times, expected) => {
  const [pricedShift] = priceShifts([buildShift(times)], [buildWorkplace()]);

  expect(formatPayAssumptions(pricedShift, TRANSLATORS.en).map(({ text }) => text)).toEqual(
    expected,
  );
});
