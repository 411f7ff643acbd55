import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBankHoliday } from '../../domain/holidays';
import { parseNumberInput } from '../../domain/numberInput';
import { listUpcomingPeriods } from '../../domain/paySchedule';
import { dailyPayDelaySchema, hasOrderedClosings } from '../../domain/schemas/workplace';
import { formatDate, formatDateRange } from '../../formatters/date';
import { useToday } from '../../hooks/useClock';
import { AppText, SecondaryText } from '../AppText';
import { Card } from '../Card';
import { ValueRow } from '../ValueRow';

const PREVIEW_PERIOD_COUNT = 3;

/** Returns the next periods of the pay schedule in the form, or none while it is invalid. */
function listPreviewPeriods(values, today) {
  const dailyPayDelayDays = parseNumberInput(values.dailyPayDelayDays, 0);
  if (values.payRule === 'daily' && !dailyPayDelaySchema.safeParse(dailyPayDelayDays).success)
    return [];
  if (values.payRule === 'semimonthly' && !hasOrderedClosings(values)) return [];
  return listUpcomingPeriods({ ...values, dailyPayDelayDays }, today, PREVIEW_PERIOD_COUNT);
}

export function PaydayPreviewCard() {
  const { t } = useTranslation();
  const today = useToday();
  const periods = listPreviewPeriods(useWatch(), today);

  return (
    <Card title={t('paySchedule.previewTitle')} gap={6}>
      {periods.length === 0 && <SecondaryText>{t('paySchedule.previewUnavailable')}</SecondaryText>}
      {periods.map((period) => (
        <View key={period.startDate}>
          <ValueRow
            label={t('paySchedule.previewPeriod', { range: formatDateRange(period, t) })}
            color="onSurfaceVariant"
            value={formatDate(period.paymentDate, t)}
            valueVariant="labelLarge"
            valueColor="secondary"
          />
          {isBankHoliday(period.paymentDate) && (
            <AppText variant="caption" color="tertiary" style={styles.bankHoliday}>
              {t('paySchedule.bankHoliday')}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bankHoliday: { textAlign: 'right' },
});
