import { pickFields } from './collections';
import { SHIFT_PRESET_FIELDS } from './schemas/shift';

/** Returns the preset that is offered before any shift has been saved. */
export function createDefaultPreset(workplaceId) {
  return {
    workplaceId,
    start: '09:00',
    end: '17:00',
    breakMin: 60,
    breakStart: null,
    is24HourShift: false,
    flatAllowance: 0,
    wageOverride: null,
    overtimeThresholdOverrideMin: null,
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
