import {
  buildPayslip,
  buildRotation,
  buildShift,
  buildWorkplace,
  generateTestId,
} from '../../../test/builders';
import { payslipSchema } from './payslip';
import { rotationSchema } from './rotation';
import { shiftSchema } from './shift';
import { workplaceSchema } from './workplace';

function getFirstIssue(schema, record) {
  const [{ path, message }] = schema.safeParse(record).error.issues;
  return `${path.join('.')}: ${message}`;
}

describe('shiftSchema', () => {
  it.each([
    [{ start: '09:00', end: '09:00' }, 'end: zeroLength'],
    [{ is24HourShift: true }, 'end: not24Hours'],
    [{ breakMin: 480 }, 'breakMin: breakLength'],
    [{ breakMin: NaN }, 'breakMin: breakLength'],
    [{ breakMin: 60, breakStart: '16:30' }, 'breakStart: breakOutsideShift'],
    [{ breakMin: 60, breakStart: '08:30' }, 'breakStart: breakOutsideShift'],
    [{ date: '1999-12-31' }, 'date: date'],
    [{ note: 'a'.repeat(201) }, 'note: note'],
    [{ wageOverride: 100_001 }, 'wageOverride: yen'],
  ])('rejects %j', (overrides, expected) => {
    expect(getFirstIssue(shiftSchema, buildShift(overrides))).toBe(expected);
  });
});

describe('workplaceSchema', () => {
  it.each([
    [{ name: '   ' }, 'name: name'],
    [{ name: 'a'.repeat(41) }, 'name: name'],
    [{ wage: 1200.5 }, 'wage: yen'],
    [{ nightAllowanceRate: 0.255 }, 'nightAllowanceRate: rate'],
    [{ overtimeMultiplier: 3.01 }, 'overtimeMultiplier: multiplier'],
    [{ semiClosing1: 15, semiClosing2: 15 }, 'semiClosing2: closingOrder'],
  ])('rejects %j', (overrides, expected) => {
    expect(getFirstIssue(workplaceSchema, buildWorkplace(overrides))).toBe(expected);
  });

  it('trims the name', () => {
    expect(workplaceSchema.parse(buildWorkplace({ name: '　病院 ' })).name).toBe('病院');
  });

  it('counts a surrogate pair as one character', () => {
    expect(workplaceSchema.safeParse(buildWorkplace({ name: '𠮷'.repeat(40) })).success).toBe(true);
  });
});

describe('rotationSchema', () => {
  it('requires a working day', () => {
    expect(getFirstIssue(rotationSchema, buildRotation({ days: [null] }))).toBe(
      'days: noWorkingDay',
    );
  });

  it('rejects 61 days', () => {
    const days = Array(61).fill(generateTestId());

    expect(getFirstIssue(rotationSchema, buildRotation({ days }))).toBe('days: rotationLength');
  });
});

describe('payslipSchema', () => {
  it('rejects transport above the total', () => {
    const payslip = buildPayslip({ totalAmount: 500, transportAmount: 501 });

    expect(getFirstIssue(payslipSchema, payslip)).toBe('transportAmount: transportAboveTotal');
  });
});
