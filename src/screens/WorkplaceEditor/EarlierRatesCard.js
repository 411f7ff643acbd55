import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RepricingDialog } from '../../components/workplaceForm/RepricingDialog';
import { getLatestRateStartDate, removeLatestRate } from '../../domain/rateHistory';
import { getRate } from '../../domain/rates';
import { formatMonthDay } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatRate } from '../../formatters/workplace';
import { useToday } from '../../hooks/useClock';

/** Cancelling the latest rate calls `onSave(workplace)`. */
export function EarlierRatesCard({ workplace, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelLabel = t('rate.cancelLatest', {
    date: formatMonthDay(getLatestRateStartDate(workplace), t, today),
  });

  const rows = workplace.rateHistory.map((rate, rateIndex) => (
    <ListRow
      key={rate.endDate}
      icon="history"
      title={joinDetails(
        t('rate.until', { date: formatMonthDay(rate.endDate, t, today) }),
        rate === getRate(workplace, today) && t('rate.current'),
      )}
      description={formatRate(rate, t)}
      onPress={() => navigation.navigate('RateEditor', { workplace, rateIndex })}
    />
  ));

  return (
    <RowCard title={t('rate.earlierRates')}>
      {rows.reverse()}
      <ListRow icon="undo" title={cancelLabel} onPress={() => setIsCancelling(true)} />
      {isCancelling && (
        <RepricingDialog
          title={cancelLabel}
          message={t('rate.cancelLatestMessage', {
            rate: formatRate(workplace.rateHistory.at(-1), t),
          })}
          confirmLabel={t('rate.cancelLatestConfirm')}
          workplace={removeLatestRate(workplace)}
          onConfirm={onSave}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </RowCard>
  );
}
