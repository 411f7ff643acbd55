import { setFormValues } from '../../components/form/useRecordForm';
import { adaptPresetToDate } from '../../domain/rates';

/** Changes the form's date, and clears a wage override that has another unit on that date. */
export function setShiftDate(form, workplaces, date) {
  const { wageOverride } = adaptPresetToDate(form.getValues(), workplaces, date);
  setFormValues(form, { date, wageOverride: wageOverride ?? '' });
}
