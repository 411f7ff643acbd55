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

/** Removing the latest rate calls `onSave(workplace)`. */
export function EarlierRatesCard({ workplace, onSave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removalLabel = t('rate.removeLatest', {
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
      <ListRow icon="undo" title={removalLabel} onPress={() => setIsConfirmingRemoval(true)} />
      {isConfirmingRemoval && (
        <RepricingDialog
          title={removalLabel}
          message={t('rate.removeLatestMessage', {
            rate: formatRate(workplace.rateHistory.at(-1), t),
          })}
          confirmLabel={t('rate.removeLatestConfirm')}
          workplace={removeLatestRate(workplace)}
          onConfirm={onSave}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </RowCard>
  );
}
