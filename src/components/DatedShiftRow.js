import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DatedRow } from './DatedRow';

/** A `DatedRow` that opens `shift` in the Shift Editor. */
export function DatedShiftRow({ shift, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DatedRow
      date={shift.date}
      accessibilityHint={t('shift.openHint')}
      onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
      {...rowProps}
    />
  );
}
