import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { getShiftStatus } from '../../domain/shiftStatus';
import { formatTime } from '../../formatters/time';
import { useNow } from '../../hooks/useClock';
import { NextShiftCard } from './NextShiftCard';

/** The shifts in progress and the next shift. Only this section re-renders each minute. */
export function ShiftStatusSection({ pricedShifts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { currentShifts, nextShift, minutesUntilStart } = getShiftStatus(pricedShifts, now);

  function openShift(shift) {
    navigation.navigate('ShiftEditor', { shiftId: shift.id });
  }

  return (
    <>
      {currentShifts.map(({ shift, workplace }) => (
        <RowCard key={shift.id}>
          <ListRow
            icon="progress-clock"
            color="primary"
            title={t('home.onShift', { time: formatTime(shift.end, t) })}
            description={workplace.name}
            onPress={() => openShift(shift)}
          />
        </RowCard>
      ))}
      {nextShift ? (
        <NextShiftCard
          pricedShift={nextShift}
          today={now.date}
          minutesUntilStart={minutesUntilStart}
          onOpen={() => openShift(nextShift.shift)}
        />
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="calendar-blank-outline"
            title={t('home.noShiftsTitle')}
            message={t('home.noShiftsMessage')}
          />
        </Card>
      )}
    </>
  );
}
