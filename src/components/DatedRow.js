import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { getWeekday, splitDate } from '../domain/date';
import { formatMonthName, formatWeekday } from '../formatters/date';
import { AppText, SecondaryText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

/** A list row that starts with its day and weekday. `showsMonth` suits a list that spans months. */
export function DatedRow({ date, showsMonth, children, ...touchableProps }) {
  const { t } = useTranslation();
  const Container = touchableProps.onPress ? Touchable : View;
  const { month, day } = splitDate(date);

  return (
    <Container accessible style={[layoutStyles.fullCardWidth, styles.row]} {...touchableProps}>
      <View style={styles.date}>
        {showsMonth && (
          <SecondaryText variant="captionSmall">{formatMonthName(month, t)}</SecondaryText>
        )}
        <AppText variant="titleLarge">{day}</AppText>
        <SecondaryText variant="caption">{formatWeekday(getWeekday(date), t)}</SecondaryText>
      </View>
      <View style={styles.content}>{children}</View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  date: { minWidth: 36, alignItems: 'center' },
  content: { flex: 1, justifyContent: 'center', gap: 1 },
});
