import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WAGE_TYPES } from '../../domain/schemas/workplace';
import { YenField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';

export function WageFields() {
  const { t } = useTranslation();
  const wageType = useWatch({ name: 'wageType' });
  const form = useFormContext();

  // An hourly amount is never a plausible daily one, so the wage is entered again.
  function changeWageType(nextWageType) {
    if (nextWageType === wageType) return;
    const { defaultValues } = form.formState;
    form.setValue('wageType', nextWageType, { shouldDirty: true });
    form.setValue('wage', nextWageType === defaultValues.wageType ? defaultValues.wage : '', {
      shouldDirty: true,
    });
  }

  return (
    <>
      <SegmentedField
        name="wageType"
        onChange={changeWageType}
        label={t('workplace.wageType')}
        options={WAGE_TYPES.map((value) => ({ value, label: t(`workplace.wageTypes.${value}`) }))}
      />
      <YenField
        name="wage"
        label={t(`workplace.wage.${wageType}`)}
        helpText={wageType === 'daily' ? t('workplace.dailyWageHelp') : null}
      />
      <YenField name="transportPerShift" label={t('workplace.transportPerShift')} />
    </>
  );
}
