import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { pickFields } from '../../domain/collections';
import { createDefaultPreset, DEFAULT_EMPLOYER_TERMS } from '../../domain/shift';
import { isOvernight } from '../../domain/shiftTime';
import { TimeField } from '../form/DateTimeField';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { SwitchField } from '../form/SwitchField';
import { setFormValues } from '../form/useRecordForm';
import { TwoColumnGrid } from '../TwoColumnGrid';
import { toPresetFormValues } from './presetFormValues';

/** The fields whose validity depends on the other time fields. */
const TIME_DEPENDENT_FIELDS = ['end', 'breakMin', 'breakStart'];

export function toWorkplaceOption({ id, name, color }) {
  return { value: id, label: name, color };
}

/** Offers the unarchived workplaces and the one that the record already belongs to. */
export function WorkplaceField({ workplaces }) {
  const { t } = useTranslation();
  const form = useFormContext();
  const { defaultValues, touchedFields } = useFormState();
  const options = workplaces
    .filter(({ id, archived }) => !archived || id === defaultValues.workplaceId)
    .map(toWorkplaceOption);

  // Terms that were loaded for the previous workplace are reset; typed ones are kept.
  function changeWorkplace(workplaceId) {
    if (workplaceId === form.getValues('workplaceId')) return;
    const resetFields = Object.keys(DEFAULT_EMPLOYER_TERMS).filter(
      (fieldName) => !touchedFields[fieldName],
    );
    setFormValues(
      form,
      pickFields(toPresetFormValues(createDefaultPreset(workplaceId)), [
        'workplaceId',
        ...resetFields,
      ]),
    );
  }

  return (
    <SelectField
      name="workplaceId"
      label={t('shift.workplace')}
      options={options}
      onChange={changeWorkplace}
    />
  );
}

export function BreakField() {
  const { t } = useTranslation();
  return (
    <NumberField
      name="breakMin"
      dependentFields={TIME_DEPENDENT_FIELDS}
      label={t('shift.break')}
      unit={t('time.units.minutes')}
    />
  );
}

export function TimeRangeFields() {
  const { t } = useTranslation();
  const [start, end, is24HourShift] = useWatch({ name: ['start', 'end', 'is24HourShift'] });
  const endsNextDay = isOvernight({ start, end, is24HourShift: is24HourShift && start === end });
  return (
    <>
      <TwoColumnGrid>
        <TimeField name="start" dependentFields={TIME_DEPENDENT_FIELDS} label={t('shift.start')} />
        <TimeField
          name="end"
          dependentFields={TIME_DEPENDENT_FIELDS}
          label={t(endsNextDay ? 'shift.endNextDay' : 'shift.end')}
          icon={endsNextDay ? 'weather-night' : 'clock-outline'}
        />
      </TwoColumnGrid>
      {start === end && (
        <SwitchField
          name="is24HourShift"
          dependentFields={TIME_DEPENDENT_FIELDS}
          icon="hours-24"
          title={t('payOptions.is24HourShift')}
          description={t('payOptions.is24HourShiftHelp')}
        />
      )}
    </>
  );
}
