import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WAGE_TYPES } from '../../domain/schemas/workplace';
import { YenField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';

export function WageFields() {
  const { t } = useTranslation();
  const wageType = useWatch({ name: 'wageType' });
  return (
    <>
      <SegmentedField
        name="wageType"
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
