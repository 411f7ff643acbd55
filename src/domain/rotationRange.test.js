import { getEndOfMonthSpan, resolveRotationRange } from './rotationRange';

const rotation = { days: ['day', 'day', 'night', null] };

function resolveCycles(cycleCount, startDate = '2027-05-01') {
  return resolveRotationRange(rotation, { startDate, lengthMode: 'cycleCount', cycleCount });
}

function resolveEndDate(endDate) {
  return resolveRotationRange(rotation, {
    startDate: '2027-05-01',
    lengthMode: 'endDate',
    endDate,
  });
}

describe('resolveRotationRange', () => {
  it('accepts exactly 366 shifts', () => {
    expect(resolveCycles(122)).toEqual({
      range: { startDate: '2027-05-01', endDate: '2028-08-30' },
    });
  });

  it('refuses 367 shifts with the last end date that fits', () => {
    expect(resolveEndDate('2028-08-31')).toEqual({
      errorCode: 'tooManyShifts',
      lastEndDate: '2028-08-30',
      maxCycleCount: 122,
    });
  });

  it.each([0, 1.5, NaN])('refuses %d cycles', (cycleCount) => {
    expect(resolveCycles(cycleCount)).toEqual({ errorCode: 'cycleCount' });
  });

  it('refuses a range that ends after 2099', () => {
    expect(resolveCycles(2, '2099-12-30')).toEqual({ errorCode: 'date' });
  });
});

it.each([
  ['2027-05-01', 1, '2027-05-31'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-04-06', 12, '2028-04-05'],
])('ends the span from %s of %i months on %s', (startDate, monthCount, expected) => {
  expect(getEndOfMonthSpan(startDate, monthCount)).toBe(expected);
});
