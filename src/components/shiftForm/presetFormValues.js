import { pickFields } from '../../domain/collections';
import { parseDurationInput, parseNumberInput, toDurationInput } from '../../domain/numberInput';
import { SHIFT_PRESET_FIELDS } from '../../domain/schemas/shift';

/** Returns the form values of the preset fields of a shift or a template. */
export function toPresetFormValues(preset) {
  return {
    ...pickFields(preset, SHIFT_PRESET_FIELDS),
    breakMin: String(preset.breakMin),
    flatAllowance: String(preset.flatAllowance || ''),
    wageOverride: String(preset.wageOverride ?? ''),
    overtimeThresholdOverrideMin: toDurationInput(preset.overtimeThresholdOverrideMin),
  };
}

/** Returns `values` with its preset fields converted; a field that does not apply is reset. */
export function parsePresetFormValues(values) {
  const breakMin = parseNumberInput(values.breakMin, 0);
  return {
    ...values,
    breakMin,
    breakStart: breakMin === 0 ? null : values.breakStart,
    is24HourShift: values.is24HourShift && values.start === values.end,
    flatAllowance: parseNumberInput(values.flatAllowance, 0),
    wageOverride: parseNumberInput(values.wageOverride, null),
    overtimeThresholdOverrideMin: parseDurationInput(values.overtimeThresholdOverrideMin, null),
  };
}
