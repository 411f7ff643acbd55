import { payslipSchema } from './payslip';
import { rotationSchema } from './rotation';
import { shiftSchema } from './shift';
import { templateSchema } from './template';
import { workplaceSchema } from './workplace';

export const RECORD_SCHEMAS = {
  workplaces: workplaceSchema,
  shifts: shiftSchema,
  templates: templateSchema,
  rotations: rotationSchema,
  payslips: payslipSchema,
};

/** Each is the name of a backup key and of a table. */
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);
