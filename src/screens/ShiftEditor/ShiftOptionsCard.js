import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { SPACING } from '../../constants/tokens';
import { getPremiumPercents, getRate } from '../../domain/rates';
import { formatYen } from '../../formatters/yen';

export function ShiftOptionsCard({ workplaces }) {
  const { t } = useTranslation();
  const [workplaceId, date] = useWatch({ name: ['workplaceId', 'date'] });
  const rate = getRate(
    workplaces.find(({ id }) => id === workplaceId),
    date,
  );

  return (
    <Card gap={0} style={styles.card}>
      {rate.wageType === 'hourly' && (
        <SwitchField
          name="isHoliday"
          icon="calendar-star"
          title={t('shiftEditor.holidayPay', { percent: getPremiumPercents(rate).holidayPercent })}
          description={t('shiftEditor.holidayPayHelp')}
        />
      )}
      <SwitchField
        name="transport"
        icon="train"
        title={t('shiftEditor.transport', { amount: formatYen(rate.transportPerShift) })}
      />
      <TextField name="note" label={t('shift.note')} multiline />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
});
