import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatYen } from '../../formatters/yen';

export function IncomeLimitRow({ year, remainingAmount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
