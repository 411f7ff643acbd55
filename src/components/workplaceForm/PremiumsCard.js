import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { TimeField } from '../form/DateTimeField';
import { DurationField } from '../form/DurationField';
import { NumberField } from '../form/NumberField';
import { Separator } from '../Separator';
import { TwoColumnGrid } from '../TwoColumnGrid';

function PercentField(fieldProps) {
  return <NumberField prefix="+" unit="%" {...fieldProps} />;
}

/** Renders nothing under a daily wage, which has no premiums. */
export function PremiumsCard() {
  const { t } = useTranslation();
  const [wageType, nightStart, nightEnd] = useWatch({
    name: ['wageType', 'nightStart', 'nightEnd'],
  });
  if (wageType === 'daily') return null;

  return (
    <Card title={t('workplace.premiums')}>
      <PercentField
        name="nightAllowanceRate"
        label={t('workplace.nightPremium')}
        helpText={nightStart === nightEnd ? t('workplace.noNightWindow') : null}
      />
      <TwoColumnGrid>
        <TimeField name="nightStart" icon="weather-night" label={t('workplace.nightStart')} />
        <TimeField name="nightEnd" icon="weather-sunset-up" label={t('workplace.nightEnd')} />
      </TwoColumnGrid>
      <Separator />
      <PercentField name="overtimeMultiplier" label={t('workplace.overtimePremium')} />
      <DurationField
        name="overtimeThresholdMin"
        label={t('workplace.overtimeThreshold')}
        helpText={t('workplace.overtimeThresholdHelp')}
      />
      <Separator />
      <PercentField
        name="holidayMultiplier"
        label={t('workplace.holidayPremium')}
        helpText={t('workplace.holidayPremiumHelp')}
      />
    </Card>
  );
}
