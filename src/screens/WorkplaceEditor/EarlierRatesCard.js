import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatMonthDay } from '../../formatters/date';
import { formatRate } from '../../formatters/workplace';
import { useToday } from '../../hooks/useClock';

export function EarlierRatesCard({ workplace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const rows = workplace.rateHistory.map((rate, rateIndex) => (
    <ListRow
      key={rate.endDate}
      icon="history"
      title={t('rate.until', { date: formatMonthDay(rate.endDate, t, today) })}
      description={formatRate(rate, t)}
      onPress={() => navigation.navigate('RateEditor', { workplace, rateIndex })}
    />
  ));
  return <RowCard title={t('rate.earlierRates')}>{rows.reverse()}</RowCard>;
}
