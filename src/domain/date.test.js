import {
  countDaysBetween,
  getWeekday,
  isCalendarDate,
  offsetDate,
  offsetMonth,
  toDateObject,
  toDateString,
} from './date';

describe('date strings', () => {
  it.each(['2027-01-01', '2027-03-14', '2027-11-07'])('converts %s to a Date and back', (date) => {
    expect(toDateString(toDateObject(date))).toBe(date);
  });

  it.each([
    ['2027-03-13', 2, '2027-03-15'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('offsets %s by %i days', (date, dayCount, expected) => {
    expect(offsetDate(date, dayCount)).toBe(expected);
  });

  it('offsets a month across a year', () => {
    expect(offsetMonth('2027-01', -1)).toBe('2026-12');
  });

  it('counts whole days across a daylight saving transition', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('numbers Sunday as 0', () => {
    expect(getWeekday('2027-04-04')).toBe(0);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-4-1', '2027/04/01', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});
