import { pickFields } from './collections';
import { SHIFT_PRESET_FIELDS } from './schemas/shift';

/** Amounts agreed with one employer. They are reset when a preset moves to another workplace. */
export const DEFAULT_EMPLOYER_TERMS = {
  flatAllowance: 0,
  wageOverride: null,
  overtimeThresholdOverrideMin: null,
};

/** Returns the preset that is offered before any shift has been saved. */
export function createDefaultPreset(workplaceId) {
  return {
    workplaceId,
    start: '09:00',
    end: '17:00',
    breakMin: 60,
    breakStart: null,
    is24HourShift: false,
    ...DEFAULT_EMPLOYER_TERMS,
  };
}

/** Returns a shift on `date` that copies the preset fields of `preset`, a shift or a template. */
export function createShift({ id, date, preset, templateId, updatedAt }) {
  return {
    id,
    date,
    ...pickFields(preset, SHIFT_PRESET_FIELDS),
    isHoliday: false,
    transport: true,
    note: '',
    templateId,
    updatedAt,
  };
}

export function changePresetWorkplace(preset, workplaceId) {
  return workplaceId === preset.workplaceId
    ? preset
    : { ...preset, ...DEFAULT_EMPLOYER_TERMS, workplaceId };
}
