import * as fc from 'fast-check';
import { pickFields } from '../src/domain/collections';
import { getMonthRange } from '../src/domain/date';
import { startRateOn } from '../src/domain/rateHistory';
import { nameSchema } from '../src/domain/schemas/fields';
import { SHIFT_PRESET_FIELDS } from '../src/domain/schemas/shift';
import {
  createShiftArbitrary,
  dateArbitrary,
  removeConflicts,
  timeArbitrary,
  workplaceArbitrary,
} from './arbitraries';
import { buildPayslip, buildRotation, buildTemplate, generateTestId } from './builders';

const TEMPLATE_ID = generateTestId();
const templateIdArbitrary = fc.constantFrom(TEMPLATE_ID, null);
const incomeArbitrary = fc.nat(99_999_999);
const textArbitrary = fc
  .oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }))
  .filter((text) => nameSchema.safeParse(text).data === text);

/** Valid records of every collection, and the settings that a backup carries. */
export const recordsArbitrary = fc.record({
  workplaces: fc
    .tuple(workplaceArbitrary, workplaceArbitrary, dateArbitrary, textArbitrary)
    .map(([workplace, earlierRate, date, name]) => [
      startRateOn({ ...workplace, name }, earlierRate, date),
    ]),
  templates: fc.tuple(createShiftArbitrary(), textArbitrary).map(([shift, name]) => [
    buildTemplate({
      ...pickFields(shift, SHIFT_PRESET_FIELDS),
      id: TEMPLATE_ID,
      name,
      calendarLabel: [...name][0],
    }),
  ]),
  shifts: fc
    .array(createShiftArbitrary({ note: textArbitrary, templateId: templateIdArbitrary }))
    .map(removeConflicts),
  rotations: fc.array(
    fc
      .tuple(textArbitrary, fc.array(templateIdArbitrary))
      .map(([name, days]) => buildRotation({ name, days: [...days, TEMPLATE_ID] })),
  ),
  payslips: fc.array(incomeArbitrary).map((amounts) =>
    amounts.map((totalAmount, index) =>
      buildPayslip({
        ...getMonthRange(`${2010 + index}-03`),
        totalAmount,
        transportAmount: totalAmount % 1000,
      }),
    ),
  ),
  settings: fc.record({
    shiftLeadMin: fc.constantFrom(0, 30, 60, 120, 1440),
    paydayReminder: fc.boolean(),
    paydayReminderTime: timeArbitrary,
    locale: fc.constantFrom('system', 'en', 'ja'),
    nightStart: timeArbitrary,
    nightEnd: timeArbitrary,
    theme: fc.constantFrom('system', 'light', 'dark'),
    firstDayOfWeek: fc.nat(1),
    annualIncomeLimit: fc.option(incomeArbitrary),
    annualIncomeIncludesTransport: fc.boolean(),
    otherIncomeByYear: fc.dictionary(fc.constantFrom('2026', '2027'), incomeArbitrary),
  }),
});
