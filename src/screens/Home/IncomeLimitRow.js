import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { splitDate } from '../../domain/date';
import { formatYen } from '../../formatters/yen';
import { useToday } from '../../hooks/useClock';
import { useYear } from '../../hooks/useYear';

/** Has its own query, so that the rest of Home does not wait for a year of shifts. */
export function IncomeLimitRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { year } = splitDate(useToday());
  const { data: income } = useYear(year);
  if (!income?.isNearLimit) return null;

  const { remainingAmount } = income;
  const title = t(remainingAmount < 0 ? 'home.overLimit' : 'home.underLimit', {
    year,
    amount: formatYen(Math.abs(remainingAmount)),
  });
  return (
    <RowCard>
      <ListRow
        icon="gauge-full"
        iconColor={remainingAmount < 0 ? 'error' : 'tertiary'}
        title={title}
        titleVariant="bodyMedium"
        onPress={() => navigation.navigate('Year')}
      />
    </RowCard>
  );
}
