import { z } from 'zod/v3';
import { getBreakInterval, getDayInterval, getDurationMinutes } from '../shiftTime';
import { MINUTES_PER_DAY } from '../time';
import {
  createIntegerSchema,
  createTextSchema,
  enteredDateSchema,
  idSchema,
  thresholdSchema,
  timeSchema,
  timestampSchema,
  yenSchema,
} from './fields';

/** A shift preset is the workplace, times and pay options that a shift shares with a template. */
export const shiftPresetShape = {
  workplaceId: idSchema,
  start: timeSchema,
  end: timeSchema,
  breakMin: createIntegerSchema(0, MINUTES_PER_DAY, 'breakLength'),
  breakStart: timeSchema.nullable().default(null),
  is24HourShift: z.boolean().default(false),
  flatAllowance: yenSchema.default(0),
  wageOverride: yenSchema.nullable().default(null),
  overtimeThresholdOverrideMin: thresholdSchema.nullable().default(null),
};

export const SHIFT_PRESET_FIELDS = Object.keys(shiftPresetShape);

function findTimeIssue(preset) {
  const hasEqualTimes = preset.start === preset.end;
  if (hasEqualTimes && !preset.is24HourShift) return { path: ['end'], message: 'zeroLength' };
  if (!hasEqualTimes && preset.is24HourShift) return { path: ['end'], message: 'not24Hours' };
  if (preset.breakMin >= getDurationMinutes(preset)) {
    return { path: ['breakMin'], message: 'breakLength' };
  }
  if (getBreakInterval(preset).endMin > getDayInterval(preset).endMin) {
    return { path: ['breakStart'], message: 'breakOutsideShift' };
  }
  return null;
}

/** Zod refinement for the rules that span several fields of a shift preset. */
export function validatePresetTimes(preset, refinementContext) {
  const issue = findTimeIssue(preset);
  if (issue) refinementContext.addIssue({ code: 'custom', ...issue });
}

export const shiftSchema = z
  .object({
    id: idSchema,
    date: enteredDateSchema,
    ...shiftPresetShape,
    isHoliday: z.boolean(),
    transport: z.boolean(),
    note: createTextSchema(0, 200, 'note'),
    templateId: idSchema.nullable().default(null),
    updatedAt: timestampSchema,
  })
  .superRefine(validatePresetTimes);

export const SHIFT_FIELDS = Object.keys(shiftSchema.sourceType().shape);
