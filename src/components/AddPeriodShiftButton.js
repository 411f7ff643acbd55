import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateRange } from '../formatters/date';
import { AppButton } from './AppButton';

/** Opens a new shift inside the period of `statement`. */
export function AddPeriodShiftButton({ statement, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workplace, period } = statement;

  return (
    <AppButton
      variant="tonal"
      icon="plus"
      label={t('payday.addShifts', { range: formatDateRange(period, t) })}
      onPress={() =>
        navigation.navigate('ShiftEditor', { dateRange: period, workplaceId: workplace.id })
      }
      {...buttonProps}
    />
  );
}
