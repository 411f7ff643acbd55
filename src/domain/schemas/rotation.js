import { z } from 'zod/v3';
import { idSchema, nameSchema } from './fields';

export const MAX_ROTATION_DAYS = 60;

export const rotationSchema = z.object({
  id: idSchema,
  name: nameSchema,
  // Each day is a template id, or null for a day off.
  days: z
    .array(idSchema.nullable())
    .max(MAX_ROTATION_DAYS, 'rotationLength')
    .refine((days) => days.some((templateId) => templateId !== null), 'noWorkingDay'),
});
