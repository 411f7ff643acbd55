import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isDateInRange } from '../domain/date';
import { formatDateRange } from '../formatters/date';
import { useToday } from '../hooks/useClock';
import { AppButton } from './AppButton';

/** Opens a new shift inside the period of a statement that has none. */
export function AddPeriodShiftButton({ statement, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { workplace, period } = statement;
  const date = isDateInRange(today, period) ? today : period.startDate;

  return (
    <AppButton
      variant="tonal"
      icon="plus"
      label={t('payday.addShifts', { range: formatDateRange(period, t) })}
      onPress={() => navigation.navigate('ShiftEditor', { date, workplaceId: workplace.id })}
      style={style}
    />
  );
}
