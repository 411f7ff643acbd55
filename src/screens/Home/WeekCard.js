import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SecondaryText } from '../../components/AppText';
import { DayCell } from '../../components/calendar/DayCell';
import { WeekdayHeader, WeekRow } from '../../components/calendar/WeekRow';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/tokens';
import { joinDetails } from '../../formatters/text';
import { formatDuration } from '../../formatters/time';
import { formatYen } from '../../formatters/yen';
import { exitMultiSelect, focusDate } from '../../stores/calendarStore';

/** The seven calendar days from today. */
export function WeekCard({ week }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { days, totals } = week;

  const openDay = useCallback(
    (date) => {
      exitMultiSelect();
      focusDate(date);
      navigation.navigate('Calendar');
    },
    [navigation],
  );

  return (
    <Card
      title={t('home.nextSevenDays')}
      accessory={
        totals.shiftCount > 0 && (
          <SecondaryText>
            {joinDetails(formatDuration(totals.paidMin, t), formatYen(totals.total))}
          </SecondaryText>
        )
      }
      gap={SPACING.sm}
      style={styles.card}
    >
      <View>
        <WeekdayHeader days={days} />
        <WeekRow>
          {days.map((day, index) => (
            <DayCell key={day.date} day={day} isToday={index === 0} onPress={openDay} />
          ))}
        </WeekRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
});
