import { z } from 'zod/v3';
import { createTextSchema, idSchema, nameSchema } from './fields';
import { shiftPresetShape, validatePresetTimes } from './shift';

export const calendarLabelSchema = createTextSchema(0, 5, 'calendarLabel');

export const templateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    calendarLabel: calendarLabelSchema.default(''),
    ...shiftPresetShape,
    sortOrder: z.number().int().safe(),
  })
  .superRefine(validatePresetTimes);

export const TEMPLATE_FIELDS = Object.keys(templateSchema.sourceType().shape);
