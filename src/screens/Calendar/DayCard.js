import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppButton } from '../../components/AppButton';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColorBarRow } from '../../components/ColorBarRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Separator } from '../../components/Separator';
import { SPACING } from '../../constants/tokens';
import { listPayingWorkplaces } from '../../domain/paydays';
import { formatHolidayName } from '../../formatters/calendarDay';
import { formatDate } from '../../formatters/date';
import { joinDetails } from '../../formatters/text';
import { formatDuration, formatTime, formatTimeRange } from '../../formatters/time';
import { formatWorkplaceNames } from '../../formatters/workplace';
import { formatYen } from '../../formatters/yen';
import { QuickAddChips } from './QuickAddChips';

export function DayCard({ day, showsQuickAdd }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { date, pricedShifts, overnightEnd, payday } = day;
  const holidayName = formatHolidayName(date, t);

  return (
    <Card
      title={formatDate(date, t)}
      accessory={
        <AppButton
          icon="plus"
          label={t('shift.add')}
          onPress={() => navigation.navigate('ShiftEditor', { date })}
          style={styles.addButton}
        />
      }
      gap={0}
      style={styles.card}
    >
      {holidayName && <AppText color="error">{holidayName}</AppText>}
      {overnightEnd && (
        <SecondaryText variant="bodyMedium">
          {t('calendar.overnightEnd', { time: formatTime(overnightEnd, t) })}
        </SecondaryText>
      )}
      {pricedShifts.length === 0 && !overnightEnd && (
        <SecondaryText variant="bodyMedium">{t('calendar.noShifts')}</SecondaryText>
      )}
      {pricedShifts.map(({ shift, workplace, pay }) => (
        <ColorBarRow
          key={shift.id}
          color={workplace.color}
          title={formatTimeRange(shift, t)}
          description={joinDetails(workplace.name, formatDuration(pay.paidMin, t))}
          note={shift.note}
          accessibilityHint={t('shift.openHint')}
          onPress={() => navigation.navigate('ShiftEditor', { shiftId: shift.id })}
          style={layoutStyles.fullCardWidth}
          value={formatYen(pay.total)}
        />
      ))}
      {payday && (
        <ColorBarRow
          color={colors.secondary}
          title={t('payday.title')}
          description={formatWorkplaceNames(listPayingWorkplaces(payday), t)}
          onPress={() => navigation.navigate('Payday', { paymentDate: date })}
          style={layoutStyles.fullCardWidth}
          value={formatYen(payday.totals.total)}
          valueColor="secondary"
        />
      )}
      {showsQuickAdd && (
        <>
          <Separator style={styles.separator} />
          <QuickAddChips dates={[date]} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  addButton: { marginRight: -SPACING.md },
  separator: { marginVertical: 10 },
});
