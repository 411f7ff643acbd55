import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { MorePayOptions } from '../../components/shiftForm/MorePayOptions';
import { WageOverrideField } from '../../components/shiftForm/PayOptionFields';
import { SPACING } from '../../constants/tokens';
import { getPremiumPercents, getRate } from '../../domain/rates';
import { formatYen } from '../../formatters/yen';

export function ShiftOptionsCard({ workplaces, focusRequest }) {
  const { t } = useTranslation();
  const [workplaceId, date] = useWatch({ name: ['workplaceId', 'date'] });
  const workplace = workplaces.find(({ id }) => id === workplaceId);
  const rate = getRate(workplace, date);
  const isHourly = rate.wageType === 'hourly';

  return (
    <RowCard style={isHourly ? styles.startsWithRow : styles.startsWithField}>
      {isHourly ? (
        <SwitchField
          name="isHoliday"
          icon="calendar-star"
          title={t('shiftEditor.holidayPay', { percent: getPremiumPercents(rate).holidayPercent })}
          description={t('shiftEditor.holidayPayHelp')}
        />
      ) : (
        <WageOverrideField rate={rate} />
      )}
      <SwitchField
        name="transport"
        icon="train"
        title={t('shiftEditor.transport', { amount: formatYen(rate.transportPerShift) })}
      />
      <TextField name="note" label={t('shift.note')} multiline />
      <MorePayOptions rate={rate} includesWage={isHourly} focusRequest={focusRequest} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  startsWithRow: { paddingTop: SPACING.xs },
  startsWithField: { paddingTop: SPACING.md },
});
