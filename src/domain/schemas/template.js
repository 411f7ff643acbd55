import { z } from 'zod/v3';
import { createTextSchema, idSchema, nameSchema } from './fields';
import { shiftPresetShape, validatePresetTimes } from './shift';

export const templateSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    calendarLabel: createTextSchema(0, 5, 'calendarLabel').default(''),
    ...shiftPresetShape,
    sortOrder: z.number().int().safe(),
  })
  .superRefine(validatePresetTimes);

export const TEMPLATE_FIELDS = Object.keys(templateSchema.sourceType().shape);
