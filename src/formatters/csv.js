import Papa from 'papaparse';
import { SHIFT_PAY_FIELDS } from '../domain/payTotals';

const COLUMNS = [
  'date',
  'workplace',
  'start',
  'end',
  'breakMin',
  ...SHIFT_PAY_FIELDS,
  'paymentDate',
  'note',
];
// Without it, Excel decodes the file as Shift_JIS.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses multi-line text and the full-width signs that Japanese Excel
// evaluates.
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;

/** Returns the CSV text of `pricedShifts`, each of which also has a `paymentDate`. */
export function formatCsv(pricedShifts, t) {
  const data = pricedShifts.map(({ shift, workplace, pay, paymentDate }) => [
    shift.date,
    workplace.name,
    shift.start,
    shift.end,
    shift.breakMin,
    ...SHIFT_PAY_FIELDS.map((field) => pay[field]),
    paymentDate,
    shift.note,
  ]);
  const fields = COLUMNS.map((column) => t(`csv.${column}`));
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
