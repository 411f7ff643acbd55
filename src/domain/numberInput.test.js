import { parseDurationInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    '1200',
    '1,200',
    '¥1200',
    '￥１，２００',
    '１２００円',
    ' 1200 ',
    '　1200',
    '1 200',
    '1200.0',
    '0.12万円',
  ])('parses "%s"', (text) => {
    expect(parseNumberInput(text)).toBe(1200);
  });

  it.each(['abc', '1h', '-5', '1e3', '0x10', '12,00', '1.200', '1.2.3', '¥'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumberInput(text, 0)).toBeNaN();
    },
  );

  it('returns emptyValue for blank text', () => {
    expect(parseNumberInput('  ', null)).toBeNull();
  });
});

describe('parseDurationInput', () => {
  it.each([
    ['14', '30', 870],
    ['8', '', 480],
    ['7.5', '', 450],
    ['8.2', '', 492],
    ['', '480', 480],
    ['', '', null],
  ])('parses "%s" hours and "%s" minutes', (hours, minutes, expected) => {
    expect(parseDurationInput({ hours, minutes }, null)).toBe(expected);
  });
});
