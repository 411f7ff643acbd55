import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { filterActiveWorkplaces } from '../../domain/workplace';

/** Returns the Shift Editor parameters of a shift that would appear on the page `summary`. */
function getDraftParameters({ statements, range, workplaces, workplaceId }) {
  const [statement] = statements;
  const pageWorkplaceId = statement?.workplace.id ?? workplaceId;
  return {
    dateRange: statement?.period ?? range,
    workplaceId: filterActiveWorkplaces(workplaces).find(({ id }) => id === pageWorkplaceId)?.id,
  };
}

export function NoShiftsCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="chart-box-outline"
        title={t('payday.noShifts')}
        message={t('summary.emptyMessage')}
        action={{
          label: t('shift.add'),
          onPress: () => navigation.navigate('ShiftEditor', getDraftParameters(summary)),
        }}
      />
    </Card>
  );
}
