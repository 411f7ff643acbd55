import { useWatch } from 'react-hook-form';
import { parsePresetFormValues } from '../../components/shiftForm/presetFormValues';
import { priceShifts } from '../../domain/payTotals';
import { shiftSchema } from '../../domain/schemas/shift';

/**
 * Returns the form's values as a priced shift, or null while a field that affects pay is invalid.
 */
export function usePricedShift(workplaces) {
  const result = shiftSchema.safeParse({ ...parsePresetFormValues(useWatch()), note: '' });
  return result.success ? priceShifts([result.data], workplaces)[0] : null;
}
