import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../domain/date';
import { getEffectiveMonthOffset } from '../../domain/payPeriod';
import { MAX_FIRST_CLOSING_DAY } from '../../domain/schemas/workplace';
import { formatWeekday } from '../../formatters/date';
import { formatPaySchedule } from '../../formatters/workplace';
import { SecondaryText } from '../AppText';
import { NumberField } from '../form/NumberField';
import { SelectField } from '../form/SelectField';
import { TwoColumnGrid } from '../TwoColumnGrid';
import { DayOfMonthField } from './DayOfMonthField';

const MONTH_OFFSETS = [0, 1, 2];
// Fits "End of month" beside the dropdown icon.
const SELECT_WIDTH = 148;

function MonthlyFields() {
  const { t } = useTranslation();
  const [closingDay, payDay, payMonthOffset] = useWatch({
    name: ['closingDay', 'payDay', 'payMonthOffset'],
  });
  const minimumOffset = getEffectiveMonthOffset({ closingDay, payDay, payMonthOffset: 0 });
  const offsetOptions = MONTH_OFFSETS.map((value) => ({
    value,
    label: t(`paySchedule.monthOffsets.${value}`),
    disabled: value < minimumOffset,
    description: value < minimumOffset ? t('paySchedule.paydayBeforeClosing') : undefined,
  }));

  return (
    <>
      <DayOfMonthField name="closingDay" label={t('paySchedule.closingDay')} />
      <TwoColumnGrid minColumnWidth={SELECT_WIDTH}>
        <SelectField
          name="payMonthOffset"
          label={t('paySchedule.payMonthOffset')}
          options={offsetOptions}
          value={getEffectiveMonthOffset({ closingDay, payDay, payMonthOffset })}
        />
        <DayOfMonthField name="payDay" label={t('paySchedule.payDay')} />
      </TwoColumnGrid>
    </>
  );
}

function SemimonthlyFields() {
  const { t } = useTranslation();
  const values = useWatch();
  return (
    <>
      <TwoColumnGrid minColumnWidth={SELECT_WIDTH}>
        <DayOfMonthField
          name="semiClosing1"
          dependentFields={['semiClosing2']}
          label={t('paySchedule.semiClosing1')}
          maxDay={MAX_FIRST_CLOSING_DAY}
        />
        <DayOfMonthField name="semiPay1" label={t('paySchedule.semiPay1')} />
      </TwoColumnGrid>
      <TwoColumnGrid minColumnWidth={SELECT_WIDTH}>
        <DayOfMonthField
          name="semiClosing2"
          dependentFields={['semiClosing2']}
          label={t('paySchedule.semiClosing2')}
        />
        <DayOfMonthField name="semiPay2" label={t('paySchedule.semiPay2')} />
      </TwoColumnGrid>
      <SecondaryText>{formatPaySchedule(values, t)}</SecondaryText>
    </>
  );
}

function WeeklyFields() {
  const { t } = useTranslation();
  const options = WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, t, 'long') }));
  return (
    <TwoColumnGrid minColumnWidth={SELECT_WIDTH}>
      <SelectField name="weekStartDay" label={t('paySchedule.weekStartDay')} options={options} />
      <SelectField name="weeklyPayDay" label={t('paySchedule.payDay')} options={options} />
    </TwoColumnGrid>
  );
}

function DailyFields() {
  const { t } = useTranslation();
  return (
    <NumberField
      name="dailyPayDelayDays"
      label={t('paySchedule.dailyPayDelayDays')}
      unit={t('paySchedule.daysLaterUnit')}
      helpText={t('paySchedule.dailyPayDelayHelp')}
    />
  );
}

const FIELDS_BY_PAY_RULE = {
  monthly: MonthlyFields,
  semimonthly: SemimonthlyFields,
  weekly: WeeklyFields,
  daily: DailyFields,
};

export function PayRuleFields({ payRule }) {
  const Fields = FIELDS_BY_PAY_RULE[payRule];
  return <Fields />;
}
